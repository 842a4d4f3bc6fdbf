package apitest

import (
	"math/rand/v2"
	"sync"
	"testing"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tilelight/server/api"
	"tilelight/server/internal/device"
	"tilelight/server/internal/hub"
	"tilelight/server/internal/hub/hubtest"
	"tilelight/server/internal/testserver"
)

// newStateEvent returns an event for the first attribute of source, at offset after testserver.StartTime.
func newStateEvent(source hub.Device, offset time.Duration, value any) hub.StateEvent {
	state := hubtest.NewState(source.States[0].Capability, source.States[0].Attribute, value)
	state.ChangedAt = testserver.StartTime.Add(offset)
	return hub.StateEvent{DeviceID: source.ID, State: state}
}

func TestDeviceListHasRoomsValuesAndTileOptionsInLabelOrder(t *testing.T) {
	t.Parallel()
	_, linked := startWithLocation(t, hubtest.NewDevice("Hub", "Hub"), hubtest.MoveToRoom("Porch", hubtest.NewMultiSensor("back door")))

	devices := linked.ListDevices()

	require.Len(t, devices, 2)
	assert.Equal(t, "Porch", *devices[0].RoomName)
	assert.Equal(t, api.DeviceHealthOnline, devices[0].Health)
	assert.True(t, devices[0].Supported)
	assert.Len(t, devices[0].TileOptions, 3)
	assert.InDelta(t, 68.5, linked.GetValue("back door", "temperature"), 0)
	assert.False(t, devices[1].Supported)
	assert.Equal(t, api.ControlTypeHealth, devices[1].TileOptions[0].ControlType)
}

func TestUnsignedWebhookChangesNothing(t *testing.T) {
	t.Parallel()
	server, linked := startWithLocation(t, hubtest.NewLock("Front door"))
	notification := hub.Notification{
		InstallID:   server.Hub.ListInstalls(linked.HubLocationID)[0].Token.InstallID,
		StateEvents: []hub.StateEvent{linked.SetHubState("Front door", "lock", "lock", "unlocked")},
	}

	linked.Owner.Post("/hub/webhook", notification).RequireError(api.ErrorCodeDenied)

	assert.Equal(t, "locked", linked.GetValue("Front door", "lock"))
}

func TestWebhookOfAnotherInstallChangesNothing(t *testing.T) {
	t.Parallel()
	server, linked := startWithLocation(t, hubtest.NewLock("Front door"))

	server.LinkLocation(linked.Owner).SendEvents(linked.SetHubState("Front door", "lock", "lock", "unlocked"))

	assert.Equal(t, "locked", linked.GetValue("Front door", "lock"))
}

func TestEventsAreOrderedByWholeSecondsThenByArrival(t *testing.T) {
	t.Parallel()
	lock := hubtest.NewLock("Front door")
	_, linked := startWithLocation(t, lock)
	untimed := hub.StateEvent{DeviceID: lock.ID, State: hubtest.NewState("lock", "lock", "unknown")}
	steps := []struct {
		description string
		event       hub.StateEvent
		expected    string
	}{
		{"newer", newStateEvent(lock, 5900*time.Millisecond, "unlocked"), "unlocked"},
		{"older", newStateEvent(lock, 4*time.Second, "locked"), "unlocked"},
		{"same second", newStateEvent(lock, 5*time.Second, "not fully locked"), "not fully locked"},
		{"no time", untimed, "unknown"},
		{"same value", newStateEvent(lock, 9*time.Second, "unknown"), "unknown"},
		{"older than the repeated value", newStateEvent(lock, 8*time.Second, "locked"), "unknown"},
		{"far in the future", newStateEvent(lock, 1000*time.Hour, "locked"), "locked"},
		{"after one far in the future", newStateEvent(lock, 10*time.Second, "unlocked"), "unlocked"},
	}
	for _, step := range steps {
		linked.SendEvents(step.event)

		assert.Equal(t, step.expected, linked.GetValue("Front door", "lock"), step.description)
	}
}

func TestConcurrentWebhooksLeaveTheNewestValue(t *testing.T) {
	t.Parallel()
	meter := hubtest.NewDevice("Meter", "Other", hubtest.NewState("powerMeter", "power", nil))
	_, linked := startWithLocation(t, meter)

	var group sync.WaitGroup
	for _, second := range rand.New(rand.NewPCG(1, 1)).Perm(60) {
		group.Go(func() { linked.SendEvents(newStateEvent(meter, time.Duration(second)*time.Second, second)) })
	}
	group.Wait()

	assert.InDelta(t, 59, linked.GetValue("Meter", "power"), 0)
}

func TestSyncDoesNotOverwriteAnEventThatArrivedDuringItsRead(t *testing.T) {
	t.Parallel()
	lock := hubtest.NewLock("Front door")
	server, linked := startWithLocation(t, lock)
	server.Hub.AfterListDevices = func() { linked.SendEvents(newStateEvent(lock, 0, "unlocked")) }

	runPeriodicSync(server)

	assert.Equal(t, "unlocked", linked.GetValue("Front door", "lock"))
}

func TestUpdatedAtIsTheTimeOfTheLastChange(t *testing.T) {
	t.Parallel()
	lamp := hubtest.NewSwitch("Lamp")
	_, linked := startWithLocation(t, lamp)

	linked.SendEvents(newStateEvent(lamp, time.Second, "on"), newStateEvent(lamp, time.Minute, "on"))

	assert.Equal(t, testserver.StartTime.Add(time.Second), *linked.GetState("Lamp", "switch").UpdatedAt)
}

func TestNullAndZeroStayDistinct(t *testing.T) {
	t.Parallel()
	_, linked := startWithLocation(t, hubtest.NewMultiSensor("Hall"))

	linked.EmitState("Hall", "battery", "battery", 0)
	linked.EmitState("Hall", "contactSensor", "contact", nil)

	assert.JSONEq(t, "0", string(linked.GetState("Hall", "battery").Value))
	assert.Nil(t, linked.GetValue("Hall", "contact"))
}

func TestEventWithoutAUnitKeepsTheLastUnitOrTakesTheLocationScale(t *testing.T) {
	t.Parallel()
	unreported := hubtest.NewDevice("Attic", "Other", hubtest.NewState("temperatureMeasurement", "temperature", nil))
	_, linked := startWithLocation(t, hubtest.NewThermostat("Hall"), unreported)

	for label, expectedUnit := range map[string]string{"Hall": "C", "Attic": "F"} {
		linked.EmitState(label, "temperatureMeasurement", "temperature", 22)

		assert.Equal(t, expectedUnit, *linked.GetState(label, "temperature").Unit)
	}
}

func TestOfflineDeviceKeepsItsLastValue(t *testing.T) {
	t.Parallel()
	lamp := hubtest.NewSwitch("Lamp")
	_, linked := startWithLocation(t, lamp)
	linked.EmitState("Lamp", "switch", "switch", "on")

	linked.SendWebhook(hub.Notification{HealthEvents: []hub.HealthEvent{{DeviceID: lamp.ID, Health: hub.HealthOffline}}})

	assert.Equal(t, api.DeviceHealthOffline, linked.GetDevice("Lamp").Health)
	assert.Equal(t, "on", linked.GetValue("Lamp", "switch"))
}

func TestLockCodesAreNeverStored(t *testing.T) {
	t.Parallel()
	server, linked := startWithLocation(t, hubtest.NewLock("Front door"))

	linked.EmitState("Front door", "lockCodes", "lockCodes", `{"2":"Dog walker"}`)

	for _, table := range []string{"devices", "device_states", "device_events"} {
		assert.Empty(t, queryStrings(t, server, "SELECT stored::text FROM "+table+" AS stored WHERE stored::text LIKE '%Dog walker%'"))
	}
}

func TestHistoryRecordsEachChangeOnceAndForSevenDays(t *testing.T) {
	t.Parallel()
	const historyQuery = "SELECT value #>> '{}' FROM device_events WHERE attribute = 'contact' ORDER BY occurred_at"
	sensor := hubtest.NewMultiSensor("Hall")
	server, linked := startWithLocation(t, sensor)
	events := []hub.StateEvent{newStateEvent(sensor, time.Minute, "open"), newStateEvent(sensor, 2*time.Minute, "closed")}

	linked.SendEvents(events...)
	linked.SendEvents(events...)
	assert.Equal(t, []string{"closed", "open", "closed"}, queryStrings(t, server, historyQuery))

	server.AdvanceAndRunTimer(7*24*time.Hour+time.Minute, device.RetentionTimer)
	assert.Equal(t, []string{"open", "closed"}, queryStrings(t, server, historyQuery))
}

func queryStrings(t *testing.T, server *testserver.Server, query string) []string {
	t.Helper()
	rows, _ := server.DB.Pool.Query(t.Context(), query)
	values, err := pgx.CollectRows(rows, pgx.RowTo[string])
	require.NoError(t, err)
	return values
}
