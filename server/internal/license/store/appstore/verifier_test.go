package appstore_test

import (
	"crypto/sha256"
	"crypto/x509"
	"encoding/hex"
	"encoding/pem"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tilelight/server/internal/config"
	"tilelight/server/internal/license/store"
	"tilelight/server/internal/license/store/appstore"
	"tilelight/server/internal/license/store/storetest"
)

var (
	// The generated chain has long expired in real time, as Apple's leaf has for an old transaction.
	signedAt    = time.Date(2020, time.March, 1, 0, 0, 0, 0, time.UTC)
	purchaseRef = uuid.MustParse("5f0c3a52-77aa-4c1e-9d0b-6a1f2e3d4c5b")
)

func newAppStore(t testing.TB) *storetest.AppStore {
	return storetest.NewAppStore(t, clockwork.NewFakeClockAt(signedAt))
}

func verifyTransaction(t *testing.T, appStore *storetest.AppStore, overrides storetest.Transaction) (store.Purchase, error) {
	return appStore.NewVerifier().VerifyReceipt(t.Context(), appStore.SignTransaction(appStore.AddTransaction(purchaseRef, overrides)))
}

func TestEmbeddedRootIsAppleRootCAG3(t *testing.T) {
	block, _ := pem.Decode(appstore.AppleEndpoint.RootPEM)
	fingerprint := sha256.Sum256(block.Bytes)

	assert.Equal(t, "63343abfb89a6a03ebb57e9b3f5fa7be7c4f5c756f3017b3a8c488c3653e9179", hex.EncodeToString(fingerprint[:]))
}

func TestVerifyReceiptReturnsThePurchase(t *testing.T) {
	actual, err := verifyTransaction(t, newAppStore(t), storetest.Transaction{
		"transactionId": "2000000001", "appAccountToken": strings.ToUpper(purchaseRef.String()),
	})

	require.NoError(t, err)
	assert.Equal(t, store.Purchase{PaymentRef: "Production:2000000001", LookupKey: "Production:2000000001", PurchaseRef: purchaseRef}, actual)
}

func TestVerifyReceiptRefusesAnInvalidPayload(t *testing.T) {
	appStore := newAppStore(t)
	for expectedMessage, overrides := range map[string]storetest.Transaction{
		"bundleId":        {"bundleId": "com.example.other"},
		"productId":       {"productId": "app.tilelight.other"},
		"Sandbox":         {"environment": "Sandbox"},
		"Xcode":           {"environment": "Xcode"},
		"FAMILY_SHARED":   {"inAppOwnershipType": "FAMILY_SHARED"},
		"quantity":        {"quantity": 2},
		"appAccountToken": {"appAccountToken": nil},
		"transactionId":   {"transactionId": ""},
		"has expired":     {"signedDate": signedAt.AddDate(3, 0, 0).UnixMilli()},
	} {
		t.Run(expectedMessage, func(t *testing.T) {
			_, err := verifyTransaction(t, appStore, overrides)

			require.ErrorIs(t, err, store.ErrRefused)
			assert.ErrorContains(t, err, expectedMessage)
		})
	}
}

func TestVerifyReceiptAcceptsSandboxWhenTestPurchasesAreAllowed(t *testing.T) {
	appStore := newAppStore(t)
	appStore.Settings.AllowTestPurchases = true

	purchase, err := verifyTransaction(t, appStore, storetest.Transaction{"environment": "Sandbox", "transactionId": "7"})

	require.NoError(t, err)
	assert.Equal(t, "Sandbox:7", purchase.PaymentRef)
}

func TestVerifyReceiptRefusesAnotherChainUnderTheTrustedRoot(t *testing.T) {
	for name, edit := range map[string]func([]*x509.Certificate){
		"leaf without extension":         func(chain []*x509.Certificate) { chain[storetest.LeafIndex].ExtraExtensions = nil },
		"intermediate without extension": func(chain []*x509.Certificate) { chain[storetest.IntermediateIndex].ExtraExtensions = nil },
		"intermediate that is not a CA":  func(chain []*x509.Certificate) { chain[storetest.IntermediateIndex].IsCA = false },
	} {
		t.Run(name, func(t *testing.T) {
			appStore := newAppStore(t)
			appStore.Chain = storetest.NewChain(t, signedAt, edit)

			_, err := verifyTransaction(t, appStore, nil)

			assert.ErrorIs(t, err, store.ErrRefused)
		})
	}
}

func TestVerifyReceiptRefusesAForgery(t *testing.T) {
	appStore := newAppStore(t)
	transaction := appStore.AddTransaction(purchaseRef, nil)
	otherChain := storetest.NewChain(t, signedAt)
	signWithOtherKey := func(certificates ...[]byte) string {
		chain := *otherChain
		chain.Certificates = certificates
		return chain.SignTransaction(transaction)
	}
	segments := strings.Split(appStore.SignTransaction(transaction), ".")
	otherSegments := strings.Split(appStore.SignTransaction(appStore.AddTransaction(purchaseRef, nil)), ".")
	unsignedToken := jwt.NewWithClaims(jwt.SigningMethodNone, transaction)
	unsignedToken.Header["x5c"] = appStore.Certificates
	unsignedReceipt, err := unsignedToken.SignedString(jwt.UnsafeAllowNoneSignatureType)
	require.NoError(t, err)

	for name, receipt := range map[string]string{
		"untrusted root":        otherChain.SignTransaction(transaction),
		"trusted root appended": signWithOtherKey(otherChain.Certificates[0], otherChain.Certificates[1], appStore.Certificates[2]),
		"trusted chain copied":  signWithOtherKey(appStore.Certificates...),
		"no chain":              signWithOtherKey(),
		"replaced payload":      segments[0] + "." + otherSegments[1] + "." + segments[2],
		"alg none":              unsignedReceipt,
	} {
		t.Run(name, func(t *testing.T) {
			_, err := appStore.NewVerifier().VerifyReceipt(t.Context(), receipt)

			assert.ErrorIs(t, err, store.ErrRefused)
		})
	}
}

func TestListRefundedQueriesEachTransactionInItsEnvironment(t *testing.T) {
	appStore := newAppStore(t)
	appStore.AddTransaction(purchaseRef, storetest.Transaction{"transactionId": "1"})
	appStore.RefundTransaction(appStore.AddTransaction(purchaseRef, storetest.Transaction{"transactionId": "2"}))
	appStore.RefundTransaction(appStore.AddTransaction(purchaseRef, storetest.Transaction{"transactionId": "3", "environment": "Sandbox"}))

	actual, err := appStore.NewVerifier().ListRefunded(t.Context(), []string{"Production:unknown", "Production:1", "Production:2", "Sandbox:3"})

	require.ErrorContains(t, err, "Production:unknown")
	assert.Equal(t, []string{"Production:2", "Sandbox:3"}, actual)
}

func TestListRefundedStopsAtTheRateLimit(t *testing.T) {
	appStore := newAppStore(t)
	appStore.FailureStatus.Store(http.StatusTooManyRequests)

	_, err := appStore.NewVerifier().ListRefunded(t.Context(), []string{"Production:1", "Production:2"})

	require.Error(t, err)
	assert.EqualValues(t, 1, appStore.RequestCount.Load())
}

func TestListRefundedSendsNoRequestWithoutAnAPIKey(t *testing.T) {
	appStore := newAppStore(t)
	appStore.Settings.AppStore = config.AppStore{}

	_, err := appStore.NewVerifier().ListRefunded(t.Context(), []string{"Production:1"})

	require.NoError(t, err)
	assert.Zero(t, appStore.RequestCount.Load())
}

func TestNewVerifierNamesTheInvalidSetting(t *testing.T) {
	for name, credentials := range map[string]config.AppStore{
		"missing key": {IssuerID: "issuer-id", KeyID: "key-id"},
		"invalid key": {IssuerID: "issuer-id", KeyID: "key-id", PrivateKeyPEM: "not PEM"},
	} {
		t.Run(name, func(t *testing.T) {
			endpoint := appstore.Endpoint{RootPEM: appstore.AppleEndpoint.RootPEM}

			_, err := appstore.NewVerifier(config.License{AppStore: credentials}, endpoint, clockwork.NewFakeClock())

			assert.ErrorContains(t, err, "APP_STORE_PRIVATE_KEY_FILE")
		})
	}
}

// FuzzVerifyReceipt replaces a range of a valid receipt. The result is refused, or proves the same purchase.
func FuzzVerifyReceipt(f *testing.F) {
	appStore := newAppStore(f)
	verifier := appStore.NewVerifier()
	receipt := appStore.SignTransaction(appStore.AddTransaction(purchaseRef, nil))
	expected, err := verifier.VerifyReceipt(f.Context(), receipt)
	require.NoError(f, err)
	f.Add(uint16(0), uint16(0), "")
	f.Add(uint16(300), uint16(4), "AAAA")
	f.Add(uint16(0), uint16(60000), "eyJhbGciOiJFUzI1NiIsIng1YyI6WzEsbnVsbCx7fV19.bnVsbA.")

	f.Fuzz(func(t *testing.T, offset, length uint16, replacement string) {
		start := min(int(offset), len(receipt))
		end := min(start+int(length), len(receipt))

		actual, err := verifier.VerifyReceipt(t.Context(), receipt[:start]+replacement+receipt[end:])

		if err != nil {
			require.ErrorIs(t, err, store.ErrRefused)
		} else {
			require.Equal(t, expected, actual)
		}
	})
}
