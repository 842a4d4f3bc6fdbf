package storetest

import (
	"crypto/ecdsa"
	"crypto/elliptic"
	"crypto/rand"
	"encoding/json"
	"encoding/pem"
	"maps"
	"net/http"
	"net/http/httptest"
	"strings"
	"sync"
	"sync/atomic"
	"testing"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/require"

	"tilelight/server/internal/config"
	"tilelight/server/internal/license/store/appstore"
)

const (
	appID     = "app.tilelight"
	productID = "app.tilelight.license.year"
)

// Transaction is the payload of an App Store signed transaction.
type Transaction = jwt.MapClaims

// AppStore signs transactions and serves them as the App Store Server API does.
type AppStore struct {
	*Chain
	Settings config.License
	// FailureStatus, unless 0, is the status of every response.
	FailureStatus atomic.Int32
	RequestCount  atomic.Int32

	clock            clockwork.Clock
	url              string
	apiKey           *ecdsa.PrivateKey
	transactionsByID sync.Map
}

// NewAppStore starts a local App Store, which stops when the test ends.
func NewAppStore(t testing.TB, clock clockwork.Clock) *AppStore {
	t.Helper()
	store := &AppStore{Chain: NewChain(t, clock.Now()), clock: clock, apiKey: generateKey(t, elliptic.P256())}
	store.Settings = config.License{ProductID: productID, AppStore: config.AppStore{
		BundleID: appID, IssuerID: "issuer-id", KeyID: "key-id", PrivateKeyPEM: encodePrivateKey(t, store.apiKey),
	}}
	mux := http.NewServeMux()
	mux.HandleFunc("GET /{environment}/inApps/v1/transactions/{id}", store.handleGetTransaction)
	store.url = startServer(t, mux)
	return store
}

// NewVerifier returns the real verifier, with s.Settings, pointed at s.
func (s *AppStore) NewVerifier() *appstore.Verifier {
	verifier, err := appstore.NewVerifier(s.Settings, appstore.Endpoint{
		RootPEM:       pem.EncodeToMemory(&pem.Block{Type: "CERTIFICATE", Bytes: s.Certificates[RootIndex]}),
		ProductionURL: s.url + "/Production",
		SandboxURL:    s.url + "/Sandbox",
	}, s.clock)
	require.NoError(s.t, err)
	return verifier
}

// AddTransaction records a purchase for purchaseRef, whose payload fields overrides replaces.
func (s *AppStore) AddTransaction(purchaseRef uuid.UUID, overrides Transaction) Transaction {
	transaction := Transaction{
		"transactionId":      rand.Text(),
		"bundleId":           appID,
		"productId":          productID,
		"type":               "Non-Renewing Subscription",
		"environment":        "Production",
		"inAppOwnershipType": "PURCHASED",
		"quantity":           1,
		"appAccountToken":    purchaseRef,
		"signedDate":         s.clock.Now().UnixMilli(),
	}
	maps.Copy(transaction, overrides)
	s.transactionsByID.Store(transaction["transactionId"], transaction)
	return transaction
}

// RefundTransaction records a refund and returns the transaction's new version.
func (s *AppStore) RefundTransaction(transaction Transaction) Transaction {
	refunded := maps.Clone(transaction)
	refunded["revocationDate"] = s.clock.Now().UnixMilli()
	s.transactionsByID.Store(refunded["transactionId"], refunded)
	return refunded
}

func (s *AppStore) handleGetTransaction(w http.ResponseWriter, r *http.Request) {
	s.RequestCount.Add(1)
	stored, _ := s.transactionsByID.Load(r.PathValue("id"))
	transaction, _ := stored.(Transaction)
	switch {
	case s.FailureStatus.Load() != 0:
		w.WriteHeader(int(s.FailureStatus.Load()))
	case !s.isAuthorized(r):
		w.WriteHeader(http.StatusUnauthorized)
	case transaction["environment"] != r.PathValue("environment"):
		writeJSON(w, http.StatusNotFound, map[string]any{"errorCode": 4040010})
	default:
		writeJSON(w, http.StatusOK, map[string]any{"signedTransactionInfo": s.SignTransaction(transaction)})
	}
}

func (s *AppStore) isAuthorized(r *http.Request) bool {
	credentials, claims := s.Settings.AppStore, jwt.MapClaims{}
	token, err := jwt.ParseWithClaims(strings.TrimPrefix(r.Header.Get("Authorization"), "Bearer "), claims,
		func(*jwt.Token) (any, error) { return s.apiKey.Public(), nil },
		jwt.WithAudience("appstoreconnect-v1"), jwt.WithIssuer(credentials.IssuerID),
		jwt.WithExpirationRequired(), jwt.WithTimeFunc(s.clock.Now))
	return err == nil && token.Header["kid"] == credentials.KeyID && claims["bid"] == appID
}

func startServer(t testing.TB, handler http.Handler) string {
	server := httptest.NewServer(handler)
	t.Cleanup(server.Close)
	return server.URL
}

func writeJSON(w http.ResponseWriter, status int, body any) {
	w.Header().Set("Content-Type", "application/json")
	w.WriteHeader(status)
	_ = json.NewEncoder(w).Encode(body)
}
