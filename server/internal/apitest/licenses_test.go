package apitest

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tilelight/server/api"
	"tilelight/server/internal/app"
	"tilelight/server/internal/hub/hubtest"
	"tilelight/server/internal/license"
	"tilelight/server/internal/license/store/storetest"
	"tilelight/server/internal/testserver"
)

// licenseFixture is a linked location on a server whose real verifiers call local stores.
type licenseFixture struct {
	*testserver.Server
	location   *testserver.LinkedLocation
	appStore   *storetest.AppStore
	googlePlay *storetest.GooglePlay
}

func newLicenseFixture(t *testing.T) *licenseFixture {
	t.Helper()
	fixture := &licenseFixture{googlePlay: storetest.NewGooglePlay(t)}
	fixture.Server = testserver.New(t, func(dependencies *app.Dependencies) {
		fixture.appStore = storetest.NewAppStore(t, dependencies.Clock)
		dependencies.Verifiers = license.Verifiers{
			api.LicenseReceiptPlatformIos:     fixture.appStore.NewVerifier(),
			api.LicenseReceiptPlatformAndroid: fixture.googlePlay.NewVerifier(),
		}
	})
	fixture.location = fixture.LinkLocation(fixture.SignIn(ownerEmail), hubtest.NewSwitch("Lamp"))
	return fixture
}

func (f *licenseFixture) advanceDays(dayCount int) {
	f.Clock.Advance(time.Duration(dayCount) * 24 * time.Hour)
}

func (f *licenseFixture) addTransaction() storetest.Transaction {
	return f.appStore.AddTransaction(f.location.PurchaseRef, nil)
}

func (f *licenseFixture) sendTransaction(transaction storetest.Transaction) *testserver.Response {
	return sendReceipt(f.location.Owner, api.LicenseReceiptPlatformIos, f.appStore.SignTransaction(transaction))
}

func (f *licenseFixture) buyLicense() storetest.Transaction {
	transaction := f.addTransaction()
	f.sendTransaction(transaction).RequireSuccess()
	return transaction
}

func (f *licenseFixture) sendPlayToken(token string) api.LicenseStatusState {
	return testserver.Decode[api.LicenseStatus](sendReceipt(f.location.Owner, api.LicenseReceiptPlatformAndroid, token)).State
}

// getPaidDayCount returns the whole days from now to the location's licenseEndsAt, or 0 if it has none.
func (f *licenseFixture) getPaidDayCount() int {
	endsAt := f.location.GetCurrent().LicenseEndsAt
	if endsAt == nil {
		return 0
	}
	return int(f.Clock.Until(*endsAt) / (24 * time.Hour))
}

func sendReceipt(user *testserver.Client, platform api.LicenseReceiptPlatform, receipt string) *testserver.Response {
	return user.Post("/licenses/verify", api.LicenseReceipt{Platform: platform, Receipt: receipt})
}

func TestPaymentLicensesAnExpiredLocationFor365Days(t *testing.T) {
	t.Parallel()
	fixture := newLicenseFixture(t)
	fixture.advanceDays(20)

	actual := testserver.Decode[api.LicenseStatus](fixture.sendTransaction(fixture.addTransaction()))

	expectedEnd := fixture.Clock.Now().AddDate(0, 0, 365)
	assert.Equal(t, api.LicenseStatus{State: api.LicenseStatusStateActive, EndsAt: &expectedEnd, LocationID: &fixture.location.ID}, actual)
	assert.Equal(t, api.ConnectorStateLicensed, fixture.location.GetCurrent().ConnectorState)
}

func TestPaymentBringsAnExpiredLocationsStatesUpToDate(t *testing.T) {
	t.Parallel()
	fixture := newLicenseFixture(t)
	require.NoError(t, fixture.RunTasks())
	fixture.advanceDays(20)
	fixture.location.EmitState("Lamp", "switch", "switch", "on")
	require.Equal(t, "off", fixture.location.GetValue("Lamp", "switch"))

	fixture.buyLicense()
	require.NoError(t, fixture.RunTasks())

	assert.Equal(t, "on", fixture.location.GetValue("Lamp", "switch"))
}

func TestSameReceiptSentConcurrentlyGrantsOnce(t *testing.T) {
	t.Parallel()
	fixture := newLicenseFixture(t)
	clients := []*testserver.Client{fixture.location.Owner, fixture.AddInstance().NewClient(fixture.location.Owner.Token)}
	receipt := fixture.appStore.SignTransaction(fixture.addTransaction())

	countByStatus := testserver.SendConcurrently(20, func(index int) *testserver.Response {
		return sendReceipt(clients[index%2], api.LicenseReceiptPlatformIos, receipt)
	})

	assert.Equal(t, map[int]int{http.StatusOK: 20}, countByStatus)
	assert.Equal(t, 365, fixture.getPaidDayCount())
}

func TestDifferentReceiptsSentConcurrentlyAllCount(t *testing.T) {
	t.Parallel()
	fixture := newLicenseFixture(t)

	testserver.SendConcurrently(10, func(int) *testserver.Response { return fixture.sendTransaction(fixture.addTransaction()) })

	assert.Equal(t, 3650, fixture.getPaidDayCount())
}

func TestEarlyRenewalExtendsTheCurrentLicense(t *testing.T) {
	t.Parallel()
	fixture := newLicenseFixture(t)
	fixture.buyLicense()
	fixture.advanceDays(300)

	fixture.buyLicense()

	assert.Equal(t, 65+365, fixture.getPaidDayCount())
}

func TestLapsedReceiptAddsNothingAndARenewalStartsNow(t *testing.T) {
	t.Parallel()
	fixture := newLicenseFixture(t)
	transaction := fixture.buyLicense()
	fixture.advanceDays(400)
	fixture.location.Owner = fixture.SignIn(ownerEmail)

	status := testserver.Decode[api.LicenseStatus](fixture.sendTransaction(transaction))
	require.Equal(t, api.LicenseStatusStateLapsed, status.State)
	require.Equal(t, api.ConnectorStateExpired, fixture.location.GetCurrent().ConnectorState)
	fixture.buyLicense()

	assert.Equal(t, 365, fixture.getPaidDayCount())
}

func TestInvalidReceiptsGrantNothing(t *testing.T) {
	t.Parallel()
	fixture := newLicenseFixture(t)
	fixture.advanceDays(20)
	owner := fixture.location.Owner
	forgedReceipt := storetest.NewChain(t, fixture.Clock.Now()).SignTransaction(fixture.addTransaction())
	otherAppTransaction := fixture.appStore.AddTransaction(fixture.location.PurchaseRef, storetest.Transaction{"bundleId": "com.example.other"})

	sendReceipt(owner, api.LicenseReceiptPlatformIos, forgedReceipt).RequireError(api.ErrorCodeReceiptRefused)
	fixture.sendTransaction(otherAppTransaction).RequireError(api.ErrorCodeReceiptRefused)
	fixture.sendTransaction(fixture.appStore.AddTransaction(uuid.New(), nil)).RequireError(api.ErrorCodeReceiptWrongAccount)
	sendReceipt(owner, api.LicenseReceiptPlatformAndroid, "unknown-token").RequireError(api.ErrorCodeReceiptRefused)
	sendReceipt(owner, api.LicenseReceiptPlatformWeb, "receipt").RequireError(api.ErrorCodeInvalidRequest)

	assert.Equal(t, api.ConnectorStateExpired, fixture.location.GetCurrent().ConnectorState)
}

func TestAnotherUsersReceiptGrantsNothingAndStaysValidForItsOwner(t *testing.T) {
	t.Parallel()
	fixture := newLicenseFixture(t)
	otherLocation := fixture.LinkHubLocation(fixture.SignIn("other@example.test"), fixture.location.HubLocationID)
	transaction := fixture.addTransaction()

	response := sendReceipt(otherLocation.Owner, api.LicenseReceiptPlatformIos, fixture.appStore.SignTransaction(transaction))

	response.RequireError(api.ErrorCodeReceiptWrongAccount)
	require.Zero(t, fixture.getPaidDayCount())
	fixture.sendTransaction(transaction).RequireSuccess()
	assert.Equal(t, 365, fixture.getPaidDayCount())
	assert.Nil(t, otherLocation.GetCurrent().LicenseEndsAt)
}

func TestLicenseCoversOnlyItsOwnLocation(t *testing.T) {
	t.Parallel()
	fixture := newLicenseFixture(t)
	secondLocation := fixture.LinkLocation(fixture.location.Owner)

	fixture.buyLicense()

	assert.Equal(t, api.ConnectorStateTrial, secondLocation.GetCurrent().ConnectorState)
}

func TestRelinkingKeepsTimePaidBeforeAndAfterRemoval(t *testing.T) {
	t.Parallel()
	fixture := newLicenseFixture(t)
	fixture.buyLicense()
	fixture.location.Owner.Delete(fixture.location.Path()).RequireSuccess()
	fixture.buyLicense()

	fixture.location = fixture.LinkHubLocation(fixture.location.Owner, fixture.location.HubLocationID)

	assert.Equal(t, 730, fixture.getPaidDayCount())
}

func TestReceiptsAreRateLimited(t *testing.T) {
	t.Parallel()
	owner := newLicenseFixture(t).location.Owner

	countByStatus := testserver.SendConcurrently(65, func(int) *testserver.Response {
		return sendReceipt(owner, api.LicenseReceiptPlatformIos, "invalid")
	})

	assert.Equal(t, 5, countByStatus[http.StatusTooManyRequests])
}
