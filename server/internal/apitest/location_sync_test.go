package apitest

import (
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"tilelight/server/api"
	"tilelight/server/internal/hub"
	"tilelight/server/internal/hub/gateway"
	"tilelight/server/internal/hub/hubtest"
	"tilelight/server/internal/location"
	"tilelight/server/internal/testserver"
)

func runPeriodicSync(server *testserver.Server) {
	server.AdvanceAndRunTimer(30*time.Minute, location.SyncTimer)
}

func TestPeriodicSyncRepairsALostEventWithOneHubCall(t *testing.T) {
	t.Parallel()
	server, linked := startWithLocation(t, hubtest.NewLock("Front door"))
	linked.SetHubState("Front door", "lock", "lock", "unlocked")
	callCount := server.Hub.CountCalls(hubtest.AllMethods)

	runPeriodicSync(server)
	server.AddInstance().AdvanceAndRunTimer(2*time.Minute, location.SyncTimer)

	assert.Equal(t, "unlocked", linked.GetValue("Front door", "lock"))
	assert.Equal(t, callCount+1, server.Hub.CountCalls(hubtest.AllMethods))
}

func TestIdleLocationMakesUnder3000HubCallsAMonth(t *testing.T) {
	t.Parallel()
	server, _ := startWithLocation(t, hubtest.NewSwitch("Lamp"))

	for range 48 {
		server.RunTimer(gateway.TokenTimer)
		runPeriodicSync(server)
	}

	assert.Less(t, 31*server.Hub.CountCalls(hubtest.AllMethods), 3000)
}

func TestManualSyncReadsTheHubAtMostOnceAMinute(t *testing.T) {
	t.Parallel()
	server, linked := startWithLocation(t)
	server.Clock.Advance(time.Minute)

	testserver.SendConcurrently(10, func(int) *testserver.Response { return linked.Owner.Post(linked.Path()+"/sync", nil) })

	assert.Equal(t, 2, server.Hub.CountCalls("ListDevices"))
	assert.Equal(t, server.Clock.Now(), *linked.GetCurrent().LastSyncAt)
}

func TestFailedSyncMarksTheHubUnreachableAndRecoversInSeconds(t *testing.T) {
	t.Parallel()
	server, linked := startWithLocation(t, hubtest.NewSwitch("Lamp"))

	for _, hubErr := range []error{hub.ErrUnavailable, hub.ErrRateLimited, hub.ErrNotFound} {
		server.Hub.SetError(hubtest.AllMethods, hubErr)
		runPeriodicSync(server)
		current := linked.GetCurrent()
		assert.False(t, current.IsHubReachable, hubErr)
		assert.Equal(t, api.ConnectorStateTrial, current.ConnectorState, hubErr)
		assert.Equal(t, 1, current.DeviceCount, hubErr)

		server.Hub.SetError(hubtest.AllMethods, nil)
		server.AdvanceAndRunTimer(5*time.Second, location.SyncTimer)
		assert.True(t, linked.GetCurrent().IsHubReachable, hubErr)
	}
}

func TestSyncRetriesSlowDownDuringALongOutage(t *testing.T) {
	t.Parallel()
	server, _ := startWithLocation(t)
	server.Hub.SetError(hubtest.AllMethods, hub.ErrUnavailable)
	runPeriodicSync(server)
	runPeriodicSync(server)
	callCount := server.Hub.CountCalls("ListDevices")

	server.AdvanceAndRunTimer(2*time.Minute, location.SyncTimer)
	assert.Equal(t, callCount, server.Hub.CountCalls("ListDevices"))
	server.AdvanceAndRunTimer(time.Minute, location.SyncTimer)
	assert.Equal(t, callCount+1, server.Hub.CountCalls("ListDevices"))
}

func TestFailedRoomAndSceneReadsKeepTheStoredOnes(t *testing.T) {
	t.Parallel()
	server, linked := startWithLocation(t, hubtest.MoveToRoom("Study", hubtest.NewSwitch("Lamp")))
	scene := linked.AddScene("Good night")
	server.Hub.SetError("ListRooms", hub.ErrRateLimited)
	server.Hub.SetError("ListScenes", hub.ErrNotFound)

	linked.UpdateHub(func(hubLocation *hubtest.Location) { hubLocation.Devices[0].Label = "Desk lamp" })

	assert.Equal(t, "Study", *linked.GetDevice("Desk lamp").RoomName)
	assert.Equal(t, []api.Scene{scene}, testserver.Decode[api.SceneList](linked.Owner.Get(linked.Path()+"/scenes")).Items)
}

func TestAddedDeviceIsSubscribedAfterARateLimit(t *testing.T) {
	t.Parallel()
	server, linked := startWithLocation(t)
	server.Hub.SetError("Subscribe", hub.ErrRateLimited)
	linked.UpdateHub(func(hubLocation *hubtest.Location) {
		hubLocation.Devices = []hub.Device{hubtest.NewGarageDoor("Garage")}
	})
	server.Hub.SetError("Subscribe", nil)

	server.AdvanceAndRunTimer(5*time.Minute, location.SyncTimer)

	assert.Equal(t, []string{"doorControl"}, server.Hub.ListInstalls(linked.HubLocationID)[0].Capabilities)
}

func TestLocationIsStaleUntilItsSubscriptionsExist(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	server.Hub.SetError("Subscribe", hub.ErrRateLimited)

	linked := server.LinkLocation(server.SignIn(ownerEmail), hubtest.NewLock("Front door"))
	assert.False(t, linked.IsHubReachable)

	server.Hub.SetError("Subscribe", nil)
	server.AdvanceAndRunTimer(5*time.Minute, location.SyncTimer)
	assert.True(t, linked.GetCurrent().IsHubReachable)
}

func TestSyncRequestedDuringASyncStillRuns(t *testing.T) {
	t.Parallel()
	server, linked := startWithLocation(t, hubtest.NewSwitch("Lamp"))
	server.Hub.AfterListDevices = sync.OnceFunc(func() {
		server.Hub.UpdateLocation(linked.HubLocationID, func(hubLocation *hubtest.Location) { hubLocation.Devices = nil })
		linked.SendWebhook(hub.Notification{HasInventoryChange: true})
	})

	runPeriodicSync(server)

	assert.Empty(t, linked.ListDevices())
}

func TestRequestedSyncSurvivesARedisOutage(t *testing.T) {
	t.Parallel()
	server, linked := startWithLocation(t, hubtest.NewSwitch("Lamp"))
	server.Hub.UpdateLocation(linked.HubLocationID, func(hubLocation *hubtest.Location) { hubLocation.Devices = nil })
	server.Redis.SetError("ERR unavailable")
	linked.SendWebhook(hub.Notification{HasInventoryChange: true})
	server.Redis.SetError("")

	server.AdvanceAndRunTimer(15*time.Second, location.SyncTimer)

	assert.Empty(t, linked.ListDevices())
}

func TestExpiredLocationFreezesItsStatesAndMakesNoDeviceCalls(t *testing.T) {
	t.Parallel()
	server, linked := startWithLocation(t, hubtest.NewSwitch("Lamp"))
	server.AdvanceAndRunTimer(location.TrialDuration, gateway.TokenTimer)

	linked.EmitState("Lamp", "switch", "switch", "on")
	runPeriodicSync(server)

	assert.Equal(t, "off", linked.GetValue("Lamp", "switch"))
	assert.Equal(t, 1, server.Hub.CountCalls("ListDevices"))
	assert.Equal(t, 1, server.Hub.CountCalls("RefreshToken"))
}
