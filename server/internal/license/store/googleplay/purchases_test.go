package googleplay_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tilelight/server/internal/config"
	"tilelight/server/internal/license/store"
	"tilelight/server/internal/license/store/googleplay"
	"tilelight/server/internal/license/store/storetest"
)

var purchaseRef = uuid.New()

func verifyPurchase(t *testing.T, googlePlay *storetest.GooglePlay, overrides storetest.Object) (store.Purchase, error) {
	return googlePlay.NewVerifier().VerifyReceipt(t.Context(), googlePlay.AddPurchase(purchaseRef, overrides))
}

func TestVerifyReceiptReturnsThePurchase(t *testing.T) {
	googlePlay := storetest.NewGooglePlay(t)
	token := googlePlay.AddPurchase(purchaseRef, storetest.Object{"orderId": "GPA.1"})

	actual, err := googlePlay.NewVerifier().VerifyReceipt(t.Context(), token)

	require.NoError(t, err)
	assert.Equal(t, store.Purchase{PaymentRef: "GPA.1", LookupKey: token, PurchaseRef: purchaseRef, NeedsConsumption: true}, actual)
}

func TestVerifyReceiptIdentifiesAPromoCodePurchaseByItsToken(t *testing.T) {
	purchase, err := verifyPurchase(t, storetest.NewGooglePlay(t), storetest.Object{"orderId": nil, "purchaseType": 1})

	require.NoError(t, err)
	assert.Equal(t, purchase.LookupKey, purchase.PaymentRef)
}

func TestVerifyReceiptRefusesAnInvalidPurchase(t *testing.T) {
	for name, overrides := range map[string]storetest.Object{
		"canceled":         {"purchaseState": 1},
		"test purchase":    {"purchaseType": 0},
		"several units":    {"quantity": 2},
		"no account token": {"obfuscatedExternalAccountId": nil},
	} {
		t.Run(name, func(t *testing.T) {
			_, err := verifyPurchase(t, storetest.NewGooglePlay(t), overrides)

			assert.ErrorIs(t, err, store.ErrRefused)
		})
	}
}

func TestVerifyReceiptAcceptsATestPurchaseWhenAllowed(t *testing.T) {
	googlePlay := storetest.NewGooglePlay(t)
	googlePlay.Settings.AllowTestPurchases = true

	_, err := verifyPurchase(t, googlePlay, storetest.Object{"purchaseType": 0})

	assert.NoError(t, err)
}

func TestVerifyReceiptReportsAPendingPayment(t *testing.T) {
	_, err := verifyPurchase(t, storetest.NewGooglePlay(t), storetest.Object{"purchaseState": 2})

	assert.ErrorIs(t, err, store.ErrPaymentPending)
}

func TestVerifyReceiptDoesNotReadAnAbsentStateAsPurchased(t *testing.T) {
	_, err := verifyPurchase(t, storetest.NewGooglePlay(t), storetest.Object{"purchaseState": nil})

	assert.ErrorContains(t, err, "purchaseState")
}

func TestVerifyReceiptDoesNotRefuseDuringAnOutageOrMisconfiguration(t *testing.T) {
	for reason, status := range map[string]int{
		"backendError":        http.StatusServiceUnavailable,
		"rateLimitExceeded":   http.StatusTooManyRequests,
		"permissionDenied":    http.StatusUnauthorized,
		"applicationNotFound": http.StatusNotFound,
	} {
		t.Run(reason, func(t *testing.T) {
			googlePlay := storetest.NewGooglePlay(t)
			googlePlay.SetFailure(status, reason)

			_, err := verifyPurchase(t, googlePlay, nil)

			require.ErrorContains(t, err, reason)
			assert.NotErrorIs(t, err, store.ErrRefused)
		})
	}
}

func TestConsumePurchaseIsIdempotent(t *testing.T) {
	googlePlay := storetest.NewGooglePlay(t)
	token := googlePlay.AddPurchase(purchaseRef, nil)

	for range 2 {
		require.NoError(t, googlePlay.NewVerifier().ConsumePurchase(t.Context(), token))
	}

	assert.True(t, googlePlay.IsConsumed(token))
}

func TestListRefundedReadsEveryPage(t *testing.T) {
	googlePlay := storetest.NewGooglePlay(t)
	for _, token := range []string{"first", "unrelated", "third"} {
		googlePlay.VoidPurchase(token)
	}

	actual, err := googlePlay.NewVerifier().ListRefunded(t.Context(), []string{"first", "second", "third"})

	require.NoError(t, err)
	assert.Equal(t, []string{"first", "third"}, actual)
}

func TestNewVerifierNamesTheInvalidSetting(t *testing.T) {
	_, err := googleplay.NewVerifier(config.License{GooglePlay: config.GooglePlay{ServiceAccountJSON: "{}"}}, "")

	assert.ErrorContains(t, err, "GOOGLE_PLAY_SERVICE_ACCOUNT_FILE")
}

// FuzzVerifyReceipt checks that a token which the store never issued is refused rather than retried forever.
func FuzzVerifyReceipt(f *testing.F) {
	verifier := storetest.NewGooglePlay(f).NewVerifier()
	for _, token := range []string{"abcdefgh.AO-J1O_x", "", "..", "../../../voidedpurchases", "a:consume", "a?b#c", "%2F", "a\n", "\x00"} {
		f.Add(token)
	}

	f.Fuzz(func(t *testing.T, token string) {
		_, err := verifier.VerifyReceipt(t.Context(), token)

		require.ErrorIs(t, err, store.ErrRefused)
	})
}
