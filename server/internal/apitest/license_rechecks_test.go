package apitest

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tilelight/server/api"
	"tilelight/server/internal/license"
	"tilelight/server/internal/license/store/storetest"
	"tilelight/server/internal/testserver"
)

func TestAppStoreRefundEndsTheLicense(t *testing.T) {
	t.Parallel()
	fixture := newLicenseFixture(t)
	fixture.appStore.RefundTransaction(fixture.buyLicense())
	fixture.advanceDays(20)

	fixture.RunTimer(license.RecheckTimer)

	assert.Equal(t, api.ConnectorStateExpired, fixture.location.GetCurrent().ConnectorState)
}

func TestGooglePlayRefundDuringTheTrialResumesTheTrial(t *testing.T) {
	t.Parallel()
	fixture := newLicenseFixture(t)
	token := fixture.googlePlay.AddPurchase(fixture.location.PurchaseRef, nil)
	require.Equal(t, api.LicenseStatusStateActive, fixture.sendPlayToken(token))
	fixture.googlePlay.VoidPurchase(token)
	fixture.advanceDays(1)

	fixture.RunTimer(license.RecheckTimer)

	assert.Equal(t, api.ConnectorStateTrial, fixture.location.GetCurrent().ConnectorState)
}

func TestRefundRemovesOnlyTheUnusedTimeOfAStackedLicense(t *testing.T) {
	t.Parallel()
	for name, testCase := range map[string]struct{ refundedIndex, expectedDayCount int }{
		"ended":   {0, 330 + 365 + 365},
		"current": {1, 365 + 365},
		"next":    {2, 330 + 365},
		"last":    {3, 330 + 365},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			fixture := newLicenseFixture(t)
			transactions := []storetest.Transaction{fixture.buyLicense(), fixture.buyLicense(), fixture.buyLicense(), fixture.buyLicense()}
			fixture.advanceDays(400)
			fixture.location.Owner = fixture.SignIn(ownerEmail)
			refunded := fixture.appStore.RefundTransaction(transactions[testCase.refundedIndex])

			testserver.SendConcurrently(3, func(int) *testserver.Response { return fixture.sendTransaction(refunded) })

			assert.Equal(t, testCase.expectedDayCount, fixture.getPaidDayCount())
		})
	}
}

func TestReceiptSignedBeforeItsRefundGrantsNothing(t *testing.T) {
	t.Parallel()
	fixture := newLicenseFixture(t)
	transaction := fixture.addTransaction()
	fixture.sendTransaction(fixture.appStore.RefundTransaction(transaction)).RequireSuccess()

	status := testserver.Decode[api.LicenseStatus](fixture.sendTransaction(transaction))

	assert.Equal(t, api.LicenseStatusStateRefunded, status.State)
	assert.Zero(t, fixture.getPaidDayCount())
}

func TestFailedRecheckKeepsTheLicense(t *testing.T) {
	t.Parallel()
	fixture := newLicenseFixture(t)
	fixture.buyLicense()
	fixture.appStore.FailureStatus.Store(http.StatusNotFound)
	fixture.advanceDays(1)

	require.Error(t, fixture.App.Jobs.RunTimer(t.Context(), license.RecheckTimer))

	assert.Equal(t, 364, fixture.getPaidDayCount())
}

func TestLicenseIsRecheckedOnceADayAcrossInstances(t *testing.T) {
	t.Parallel()
	fixture := newLicenseFixture(t)
	fixture.buyLicense()
	fixture.advanceDays(1)

	fixture.RunTimer(license.RecheckTimer)
	fixture.AddInstance().RunTimer(license.RecheckTimer)

	assert.EqualValues(t, 1, fixture.appStore.RequestCount.Load())
}

func TestEndedLicenseIsMarkedLapsed(t *testing.T) {
	t.Parallel()
	fixture := newLicenseFixture(t)
	fixture.buyLicense()
	fixture.advanceDays(365)

	fixture.RunTimer(license.RecheckTimer)

	var state string
	require.NoError(t, fixture.DB.Pool.QueryRow(t.Context(), "SELECT state FROM licenses").Scan(&state))
	assert.Equal(t, "lapsed", state)
}

func TestOpenPanelFollowsExpiryPaymentAndRefund(t *testing.T) {
	t.Parallel()
	fixture := newLicenseFixture(t)
	stream := fixture.location.Owner.OpenStream(fixture.location.CreatePanel("Hall").ID)

	fixture.advanceDays(14)
	require.Equal(t, api.ConnectorStateExpired, stream.ReadSnapshot().ConnectorState)
	transaction := fixture.buyLicense()
	require.Equal(t, api.ConnectorStateLicensed, stream.ReadSnapshot().ConnectorState)
	fixture.sendTransaction(fixture.appStore.RefundTransaction(transaction)).RequireSuccess()

	assert.Equal(t, api.ConnectorStateExpired, stream.ReadSnapshot().ConnectorState)
}
