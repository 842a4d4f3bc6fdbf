package storetest

import (
	"crypto/rand"
	"crypto/rsa"
	"encoding/json"
	"maps"
	"net/http"
	"strconv"
	"strings"
	"sync"
	"testing"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"tilelight/server/internal/config"
	"tilelight/server/internal/license/store/googleplay"
)

const (
	purchasesPath = "/androidpublisher/v3/applications/" + appID + "/purchases"
	tokenPath     = purchasesPath + "/products/" + productID + "/tokens/{token}"
	accessToken   = "play-access-token"
)

// Generating an RSA key is slow, so all tests share one.
var getServiceAccountKey = sync.OnceValues(func() (*rsa.PrivateKey, error) { return rsa.GenerateKey(rand.Reader, 2048) })

// Object is a JSON object.
type Object = map[string]any

// GooglePlay serves purchases as the Play Developer API does.
type GooglePlay struct {
	Settings config.License

	t                testing.TB
	url              string
	accountKey       *rsa.PrivateKey
	mutex            sync.Mutex
	purchasesByToken map[string]Object
	voidedTokens     []string
	failureStatus    int
	failureReason    string
}

// NewGooglePlay starts a local Google Play, which stops when the test ends.
func NewGooglePlay(t testing.TB) *GooglePlay {
	t.Helper()
	accountKey, err := getServiceAccountKey()
	require.NoError(t, err)
	store := &GooglePlay{t: t, accountKey: accountKey, purchasesByToken: map[string]Object{}}
	mux := http.NewServeMux()
	mux.HandleFunc("POST /token", store.handleToken)
	mux.HandleFunc("GET "+tokenPath, store.serveOperation(store.getPurchase))
	mux.HandleFunc("POST "+tokenPath, store.serveOperation(store.consumePurchase))
	mux.HandleFunc("GET "+purchasesPath+"/voidedpurchases", store.serveOperation(store.listVoidedPurchases))
	store.url = startServer(t, mux)

	account, err := json.Marshal(Object{
		"client_email": "play@example.test", "private_key": encodePrivateKey(t, accountKey), "token_uri": store.url + "/token",
	})
	require.NoError(t, err)
	store.Settings = config.License{ProductID: productID, GooglePlay: config.GooglePlay{PackageName: appID, ServiceAccountJSON: string(account)}}
	return store
}

// NewVerifier returns the real verifier, with s.Settings, pointed at s.
func (s *GooglePlay) NewVerifier() *googleplay.Verifier {
	verifier, err := googleplay.NewVerifier(s.Settings, s.url)
	require.NoError(s.t, err)
	return verifier
}

// AddPurchase records a purchase for purchaseRef, whose fields overrides replaces, and returns its token.
func (s *GooglePlay) AddPurchase(purchaseRef uuid.UUID, overrides Object) string {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	token := "abcdefgh.AO-J1O_" + rand.Text()
	s.purchasesByToken[token] = Object{
		"orderId": "GPA." + rand.Text(), "purchaseState": 0, "consumptionState": 0, "obfuscatedExternalAccountId": purchaseRef,
	}
	maps.Copy(s.purchasesByToken[token], overrides)
	return token
}

// VoidPurchase adds token to the voided purchases list.
func (s *GooglePlay) VoidPurchase(token string) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.voidedTokens = append(s.voidedTokens, token)
}

// IsConsumed reports whether the purchase with token was consumed.
func (s *GooglePlay) IsConsumed(token string) bool {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return s.purchasesByToken[token]["consumptionState"] == 1
}

// SetFailure makes every API call fail with status and reason. A status of 0 ends the failure.
func (s *GooglePlay) SetFailure(status int, reason string) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.failureStatus, s.failureReason = status, reason
}

func (s *GooglePlay) handleToken(w http.ResponseWriter, r *http.Request) {
	claims := jwt.MapClaims{}
	_, err := jwt.ParseWithClaims(r.FormValue("assertion"), claims, func(*jwt.Token) (any, error) { return s.accountKey.Public(), nil })
	if err != nil || claims["scope"] != "https://www.googleapis.com/auth/androidpublisher" {
		writeJSON(w, http.StatusBadRequest, Object{"error": "invalid_grant"})
		return
	}
	writeJSON(w, http.StatusOK, Object{"access_token": accessToken, "token_type": "Bearer", "expires_in": 3600})
}

func (s *GooglePlay) serveOperation(operation func(*http.Request) (int, Object)) http.HandlerFunc {
	return func(w http.ResponseWriter, r *http.Request) {
		s.mutex.Lock()
		defer s.mutex.Unlock()
		switch {
		case r.Header.Get("Authorization") != "Bearer "+accessToken:
			writeJSON(w, http.StatusUnauthorized, buildErrorBody("authError"))
		case s.failureStatus != 0:
			writeJSON(w, s.failureStatus, buildErrorBody(s.failureReason))
		default:
			status, body := operation(r)
			writeJSON(w, status, body)
		}
	}
}

func (s *GooglePlay) getPurchase(r *http.Request) (int, Object) {
	purchase, ok := s.purchasesByToken[r.PathValue("token")]
	if !ok {
		return http.StatusNotFound, buildErrorBody("purchaseTokenNotFound")
	}
	return http.StatusOK, purchase
}

func (s *GooglePlay) consumePurchase(r *http.Request) (int, Object) {
	token, isConsumeCall := strings.CutSuffix(r.PathValue("token"), ":consume")
	if !isConsumeCall || s.purchasesByToken[token]["consumptionState"] != 0 {
		return http.StatusBadRequest, buildErrorBody("invalidPurchaseState")
	}
	s.purchasesByToken[token]["consumptionState"] = 1
	return http.StatusNoContent, nil
}

// listVoidedPurchases returns one purchase a page, so that callers must follow nextPageToken.
func (s *GooglePlay) listVoidedPurchases(r *http.Request) (int, Object) {
	index, _ := strconv.Atoi(r.FormValue("token"))
	if index >= len(s.voidedTokens) {
		return http.StatusOK, Object{}
	}
	return http.StatusOK, Object{
		"voidedPurchases": []Object{{"purchaseToken": s.voidedTokens[index]}},
		"tokenPagination": Object{"nextPageToken": strconv.Itoa(index + 1)},
	}
}

func buildErrorBody(reason string) Object {
	return Object{"error": Object{"errors": []Object{{"reason": reason}}}}
}
