package appstore

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"log/slog"
	"net/http"
	"net/url"
	"strings"
	"time"

	"github.com/golang-jwt/jwt/v5"
)

const (
	requestTimeout   = 15 * time.Second
	apiTokenLifetime = 5 * time.Minute
)

var errRateLimited = errors.New("rate limit exceeded")

// ListRefunded asks the App Store Server API for the current version of each transaction.
func (v *Verifier) ListRefunded(ctx context.Context, lookupKeys []string) ([]string, error) {
	if v.apiKey == nil {
		slog.Warn("App Store refunds are not detected because APP_STORE_PRIVATE_KEY_FILE is not set")
		return nil, nil
	}
	var refundedKeys []string
	var errs []error
	for _, lookupKey := range lookupKeys {
		payload, err := v.fetchTransaction(ctx, lookupKey)
		if err != nil {
			errs = append(errs, fmt.Errorf("fetch transaction %s: %w", lookupKey, err))
		} else if payload.RevocationDate != nil {
			refundedKeys = append(refundedKeys, lookupKey)
		}
		if errors.Is(err, errRateLimited) || ctx.Err() != nil {
			break
		}
	}
	return refundedKeys, errors.Join(errs...)
}

func (v *Verifier) fetchTransaction(ctx context.Context, lookupKey string) (*transaction, error) {
	ctx, cancel := context.WithTimeout(ctx, requestTimeout)
	defer cancel()
	request, err := v.newTransactionRequest(ctx, lookupKey)
	if err != nil {
		return nil, err
	}
	response, err := http.DefaultClient.Do(request)
	if err != nil {
		return nil, err
	}
	defer response.Body.Close()
	if response.StatusCode == http.StatusTooManyRequests {
		return nil, errRateLimited
	}
	if response.StatusCode != http.StatusOK {
		return nil, fmt.Errorf("status %d", response.StatusCode)
	}

	var body struct {
		SignedTransactionInfo string `json:"signedTransactionInfo"`
	}
	if err := json.NewDecoder(response.Body).Decode(&body); err != nil {
		return nil, fmt.Errorf("decode response: %w", err)
	}
	return v.parseSignedTransaction(body.SignedTransactionInfo)
}

func (v *Verifier) newTransactionRequest(ctx context.Context, lookupKey string) (*http.Request, error) {
	environment, transactionID, _ := strings.Cut(lookupKey, ":")
	baseURL := v.endpoint.ProductionURL
	if environment == sandboxEnvironment {
		baseURL = v.endpoint.SandboxURL
	}
	request, err := http.NewRequestWithContext(ctx, http.MethodGet, baseURL+"/inApps/v1/transactions/"+url.PathEscape(transactionID), nil)
	if err != nil {
		return nil, err
	}

	now := v.clock.Now()
	token := jwt.NewWithClaims(jwt.SigningMethodES256, jwt.MapClaims{
		"iss": v.settings.AppStore.IssuerID,
		"iat": now.Unix(),
		"exp": now.Add(apiTokenLifetime).Unix(),
		"aud": "appstoreconnect-v1",
		"bid": v.settings.AppStore.BundleID,
	})
	token.Header["kid"] = v.settings.AppStore.KeyID
	signedToken, err := token.SignedString(v.apiKey)
	if err != nil {
		return nil, fmt.Errorf("sign API token: %w", err)
	}
	request.Header.Set("Authorization", "Bearer "+signedToken)
	return request, nil
}
