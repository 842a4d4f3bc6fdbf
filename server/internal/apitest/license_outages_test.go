package apitest

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tilelight/server/api"
	"tilelight/server/internal/license"
	"tilelight/server/internal/license/store/storetest"
)

func (f *licenseFixture) countPendingReceipts(t *testing.T) int {
	t.Helper()
	var rowCount int
	require.NoError(t, f.DB.Pool.QueryRow(t.Context(), "SELECT count(*) FROM pending_receipts").Scan(&rowCount))
	return rowCount
}

func TestReceiptSentDuringAStoreOutageCompletesWithoutTheApp(t *testing.T) {
	t.Parallel()
	fixture := newLicenseFixture(t)
	token := fixture.googlePlay.AddPurchase(fixture.location.PurchaseRef, nil)
	fixture.googlePlay.SetFailure(http.StatusServiceUnavailable, "backendError")
	require.Equal(t, api.LicenseStatusStatePending, fixture.sendPlayToken(token))
	fixture.AdvanceAndRunTimer(24*time.Hour, license.PendingTimer)
	require.Zero(t, fixture.getPaidDayCount())

	fixture.googlePlay.SetFailure(0, "")
	fixture.Redis.FlushAll()
	fixture.AddInstance().AdvanceAndRunTimer(5*time.Minute, license.PendingTimer)

	assert.Equal(t, 365, fixture.getPaidDayCount())
	assert.True(t, fixture.googlePlay.IsConsumed(token))
	assert.Zero(t, fixture.countPendingReceipts(t))
}

func TestPendingReceiptCompletedByTheAppAndTheTimerGrantsOnce(t *testing.T) {
	t.Parallel()
	fixture := newLicenseFixture(t)
	token := fixture.googlePlay.AddPurchase(fixture.location.PurchaseRef, nil)
	fixture.googlePlay.SetFailure(http.StatusServiceUnavailable, "backendError")
	fixture.sendPlayToken(token)
	fixture.googlePlay.SetFailure(0, "")

	require.Equal(t, api.LicenseStatusStateActive, fixture.sendPlayToken(token))
	fixture.RunTimer(license.PendingTimer)

	assert.Equal(t, 365, fixture.getPaidDayCount())
}

func TestUnpaidPurchaseIsStoredOnceAndNeitherGrantedNorConsumed(t *testing.T) {
	t.Parallel()
	fixture := newLicenseFixture(t)
	token := fixture.googlePlay.AddPurchase(fixture.location.PurchaseRef, storetest.Object{"purchaseState": 2})

	for range 3 {
		require.Equal(t, api.LicenseStatusStatePending, fixture.sendPlayToken(token))
	}
	fixture.AdvanceAndRunTimer(time.Hour, license.PendingTimer)

	assert.Equal(t, 1, fixture.countPendingReceipts(t))
	assert.Zero(t, fixture.getPaidDayCount())
	assert.False(t, fixture.googlePlay.IsConsumed(token))
}

func TestPendingReceiptIsDeletedOnceTheStoreRefusesIt(t *testing.T) {
	t.Parallel()
	fixture := newLicenseFixture(t)
	fixture.googlePlay.SetFailure(http.StatusServiceUnavailable, "backendError")
	fixture.sendPlayToken("unknown-token")
	fixture.googlePlay.SetFailure(0, "")

	fixture.RunTimer(license.PendingTimer)

	assert.Zero(t, fixture.countPendingReceipts(t))
}

func TestFailedConsumptionIsRetried(t *testing.T) {
	t.Parallel()
	fixture := newLicenseFixture(t)
	token := fixture.googlePlay.AddPurchase(fixture.location.PurchaseRef, nil)
	fixture.sendPlayToken(token)
	fixture.googlePlay.SetFailure(http.StatusServiceUnavailable, "backendError")
	require.Error(t, fixture.RunTasks())

	fixture.googlePlay.SetFailure(0, "")
	require.NoError(t, fixture.RunTasks())

	assert.True(t, fixture.googlePlay.IsConsumed(token))
}

func TestPurchaseDuringARedisOutageIsGrantedAndLaterConsumed(t *testing.T) {
	t.Parallel()
	fixture := newLicenseFixture(t)
	token := fixture.googlePlay.AddPurchase(fixture.location.PurchaseRef, nil)
	fixture.Redis.SetError("unavailable")
	require.Equal(t, api.LicenseStatusStateActive, fixture.sendPlayToken(token))

	fixture.Redis.SetError("")
	fixture.AdvanceAndRunTimer(time.Hour, license.ConsumptionTimer)

	assert.True(t, fixture.googlePlay.IsConsumed(token))
}
