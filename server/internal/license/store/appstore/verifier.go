// Package appstore verifies StoreKit 2 signed transactions and looks up their refunds.
package appstore

import (
	"context"
	"crypto/ecdsa"
	"crypto/x509"
	_ "embed" // for appleRootPEM
	"errors"
	"fmt"

	"github.com/golang-jwt/jwt/v5"
	"github.com/jonboulle/clockwork"

	"tilelight/server/internal/config"
	"tilelight/server/internal/license/store"
)

//go:embed apple_root_ca_g3.pem
var appleRootPEM []byte

// Endpoint holds the trust anchor and the API addresses of the store.
type Endpoint struct {
	RootPEM       []byte
	ProductionURL string
	SandboxURL    string
}

// AppleEndpoint is the real App Store.
var AppleEndpoint = Endpoint{
	RootPEM:       appleRootPEM,
	ProductionURL: "https://api.storekit.apple.com",
	SandboxURL:    "https://api.storekit-sandbox.apple.com",
}

// Verifier implements store.Verifier for the App Store.
type Verifier struct {
	settings config.License
	endpoint Endpoint
	clock    clockwork.Clock
	roots    *x509.CertPool
	// apiKey is nil when no App Store Server API key is configured.
	apiKey *ecdsa.PrivateKey
}

// NewVerifier returns a Verifier that trusts only endpoint.RootPEM.
func NewVerifier(settings config.License, endpoint Endpoint, clock clockwork.Clock) (*Verifier, error) {
	verifier := &Verifier{settings: settings, endpoint: endpoint, clock: clock, roots: x509.NewCertPool()}
	if !verifier.roots.AppendCertsFromPEM(endpoint.RootPEM) {
		return nil, errors.New("endpoint.RootPEM holds no certificate")
	}

	credentials := settings.AppStore
	if credentials.IssuerID == "" && credentials.KeyID == "" && credentials.PrivateKeyPEM == "" {
		return verifier, nil
	}
	if credentials.IssuerID == "" || credentials.KeyID == "" || credentials.PrivateKeyPEM == "" {
		return nil, errors.New("APP_STORE_ISSUER_ID, APP_STORE_KEY_ID and APP_STORE_PRIVATE_KEY_FILE must be set together")
	}
	var err error
	if verifier.apiKey, err = jwt.ParseECPrivateKeyFromPEM([]byte(credentials.PrivateKeyPEM)); err != nil {
		return nil, fmt.Errorf("parse APP_STORE_PRIVATE_KEY_FILE: %w", err)
	}
	return verifier, nil
}

// VerifyReceipt checks a signed transaction. It makes no request, so every error is store.ErrRefused.
func (v *Verifier) VerifyReceipt(_ context.Context, receipt string) (store.Purchase, error) {
	payload, err := v.parseSignedTransaction(receipt)
	if err == nil {
		err = payload.checkPurchase(v.settings)
	}
	if err != nil {
		return store.Purchase{}, fmt.Errorf("%w: %w", store.ErrRefused, err)
	}
	// Transaction ids are unique only within an environment.
	paymentRef := payload.Environment + ":" + payload.TransactionID
	return store.Purchase{
		PaymentRef:  paymentRef,
		LookupKey:   paymentRef,
		PurchaseRef: payload.AppAccountToken,
		IsRefunded:  payload.RevocationDate != nil,
	}, nil
}
