package apitest

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tilelight/server/api"
	"tilelight/server/internal/hub"
	"tilelight/server/internal/hub/gateway"
	"tilelight/server/internal/hub/hubtest"
	"tilelight/server/internal/testserver"
)

// startWithLocation starts a server on which ownerEmail has linked a location with devices.
func startWithLocation(t testing.TB, devices ...hub.Device) (*testserver.Server, *testserver.LinkedLocation) {
	t.Helper()
	server := testserver.New(t)
	return server, server.LinkLocation(server.SignIn(ownerEmail), devices...)
}

// createLinkRequest returns a request with which user can link a new hub location.
func createLinkRequest(server *testserver.Server, user *testserver.Client) api.LocationCreate {
	hubLocationID := server.Hub.AddLocation("Cabin")
	return api.LocationCreate{ID: new(uuid.New()), HubGrantID: server.CreateHubGrant(user, hubLocationID).ID, HubLocationID: hubLocationID}
}

func TestLinkingStartsATrialReadsDevicesAndSubscribes(t *testing.T) {
	t.Parallel()
	server, linked := startWithLocation(t, hubtest.NewLock("Front door"), hubtest.NewSwitch("Lamp"))

	assert.Equal(t, api.ConnectorStateTrial, linked.ConnectorState)
	assert.Equal(t, testserver.StartTime.AddDate(0, 0, 14), linked.TrialEndsAt)
	assert.Equal(t, 2, linked.DeviceCount)
	assert.Equal(t, []string{"lock", "switch", "battery"}, server.Hub.ListInstalls(linked.HubLocationID)[0].Capabilities)
}

func TestTrialExpiresWithoutAJob(t *testing.T) {
	t.Parallel()
	server, linked := startWithLocation(t)

	server.Clock.Advance(server.Clock.Until(linked.TrialEndsAt))

	assert.Equal(t, api.ConnectorStateExpired, linked.GetCurrent().ConnectorState)
}

func TestRepeatedLinkRequestCreatesOneLocation(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	owner := server.SignIn(ownerEmail)
	request := createLinkRequest(server, owner)

	statusCounts := testserver.SendConcurrently(5, func(int) *testserver.Response { return owner.Post("/locations", request) })

	assert.Equal(t, map[int]int{http.StatusCreated: 5}, statusCounts)
	assert.Len(t, testserver.Decode[api.LocationList](owner.Get("/locations")).Items, 1)
	assert.Len(t, server.Hub.ListInstalls(request.HubLocationID), 1)
}

func TestLinkingCannotUseAnotherUsersGrantOrLocationID(t *testing.T) {
	t.Parallel()
	server, linked := startWithLocation(t)
	other := server.SignIn("other@example.test")
	request := createLinkRequest(server, other)

	linked.Owner.Post("/locations", request).RequireError(api.ErrorCodeConsentExpired)
	request.ID = &linked.ID
	other.Post("/locations", request).RequireError(api.ErrorCodeIDConflict)
}

func TestLocationLimitHoldsUnderConcurrentRequests(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	owner := server.SignIn(ownerEmail)
	requests := make([]api.LocationCreate, 23)
	for index := range requests {
		requests[index] = createLinkRequest(server, owner)
	}

	statusCounts := testserver.SendConcurrently(len(requests), func(index int) *testserver.Response {
		return owner.Post("/locations", requests[index])
	})

	assert.Equal(t, map[int]int{http.StatusCreated: 20, http.StatusUnprocessableEntity: 3}, statusCounts)
}

func TestRelinkingRestartsNoTrialAndKeepsTheOwnersPurchaseRef(t *testing.T) {
	t.Parallel()
	server, linked := startWithLocation(t)
	linked.Owner.Delete(linked.Path()).RequireSuccess()
	server.Clock.Advance(15 * 24 * time.Hour)

	relinked := server.LinkHubLocation(linked.Owner, linked.HubLocationID)
	linkedByOther := server.LinkHubLocation(server.SignIn("other@example.test"), linked.HubLocationID)

	assert.Equal(t, api.ConnectorStateExpired, relinked.ConnectorState)
	assert.Equal(t, linked.PurchaseRef, relinked.PurchaseRef)
	assert.Equal(t, api.ConnectorStateExpired, linkedByOther.ConnectorState)
	assert.NotEqual(t, linked.PurchaseRef, linkedByOther.PurchaseRef)
}

func TestRenamedLocationKeepsItsNameAfterASync(t *testing.T) {
	t.Parallel()
	_, linked := startWithLocation(t)

	linked.Owner.Patch(linked.Path(), api.LocationUpdate{Name: " Lake house "}).RequireSuccess()
	linked.UpdateHub(func(location *hubtest.Location) { location.Name = "Renamed on the hub" })

	assert.Equal(t, "Lake house", linked.GetCurrent().Name)
}

func TestAnotherUsersLocationIs404(t *testing.T) {
	t.Parallel()
	server, linked := startWithLocation(t)
	other := server.SignIn("other@example.test")

	for _, response := range []*testserver.Response{
		other.Get(linked.Path()),
		other.Get(linked.Path() + "/devices"),
		other.Get(linked.Path() + "/scenes"),
		other.Get(linked.Path() + "/command-logs"),
		other.Patch(linked.Path(), api.LocationUpdate{Name: "Other"}),
		other.Post(linked.Path()+"/sync", nil),
		other.Post(linked.Path()+"/reconnect", api.LocationReconnect{HubGrantID: server.CreateHubGrant(other, linked.HubLocationID).ID}),
		other.Post("/hub/consents", api.HubConsentCreate{ReturnURL: testserver.AppURL, LocationID: &linked.ID}),
		other.Delete(linked.Path()),
	} {
		response.RequireError(api.ErrorCodeNotFound)
	}
}

func TestRemovingALocationReleasesItsAuthorization(t *testing.T) {
	t.Parallel()
	server, linked := startWithLocation(t, hubtest.NewSwitch("Lamp"))

	linked.Owner.Delete(linked.Path()).RequireSuccess()

	linked.Owner.Get(linked.Path()).RequireError(api.ErrorCodeNotFound)
	assert.Empty(t, server.Hub.ListInstalls(linked.HubLocationID))
}

func TestLocationRemovedDuringAnOutageIsReleasedLater(t *testing.T) {
	t.Parallel()
	server, linked := startWithLocation(t)
	server.Hub.SetError("Uninstall", hub.ErrUnavailable)
	linked.Owner.Delete(linked.Path()).RequireSuccess()
	server.Hub.SetError("Uninstall", nil)

	server.RunTimer(gateway.TokenTimer)
	require.NoError(t, server.RunTasks())

	assert.Empty(t, server.Hub.ListInstalls(linked.HubLocationID))
}

func TestRemovingALocationKeepsAnInstallThatAnotherAccountUses(t *testing.T) {
	t.Parallel()
	server, linked := startWithLocation(t, hubtest.NewSwitch("Lamp"))
	server.Hub.UpdateLocation(linked.HubLocationID, func(location *hubtest.Location) { location.ReusesInstall = true })
	linkedByOther := server.LinkHubLocation(server.SignIn("other@example.test"), linked.HubLocationID)

	linked.Owner.Delete(linked.Path()).RequireSuccess()
	linkedByOther.EmitState("Lamp", "switch", "switch", "on")

	assert.Equal(t, "on", linkedByOther.GetValue("Lamp", "switch"))
}

func TestRemovingALocationDeletesItsPanelsAndClosesTheirStreams(t *testing.T) {
	t.Parallel()
	_, panel, _ := startWithTile(t, hubtest.NewSwitch("Lamp"))
	member := panel.AddUser("member@example.test", api.ShareRoleMember)
	stream := member.OpenStream(panel.ID)

	panel.Location.Owner.Delete(panel.Location.Path()).RequireSuccess()

	stream.RequireAccessRemoved(api.AccessRemovedEventReasonDeleted)
	member.Get(panel.Path()).RequireError(api.ErrorCodeNotFound)
}

func TestDeletingALocationDuringEditsCausesNoServerError(t *testing.T) {
	t.Parallel()
	f := newPanelFixture(t)
	tile := f.AddDeviceTile("Lamp", "")

	statusCounts := testserver.SendConcurrently(40, func(index int) *testserver.Response {
		response := f.PostTile(api.TileCreate{SourceTileID: &tile.ID})
		if index%10 == 0 && response.IsSuccess() {
			return f.owner.Delete(f.Location.Path())
		}
		return response
	})

	assert.NotContains(t, statusCounts, http.StatusInternalServerError)
}
