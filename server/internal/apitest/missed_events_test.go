package apitest

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tilelight/server/api"
	"tilelight/server/internal/hub"
	"tilelight/server/internal/location"
	"tilelight/server/internal/outage"
	"tilelight/server/internal/testserver"
)

// newMonitoredFixture returns a panel with a lock tile, on an instance that has recorded a heartbeat.
func newMonitoredFixture(t *testing.T) *panelFixture {
	t.Helper()
	server := testserver.New(t)
	runHeartbeats(server)
	f := addPanelOwner(t, server, ownerEmail)
	f.AddDeviceTile("Front door", "")
	return f
}

func runHeartbeats(instances ...*testserver.Server) {
	instances[0].Clock.Advance(outage.DetectionDelay)
	for _, instance := range instances {
		instance.RunTimer(outage.HeartbeatTimer)
	}
}

// unlockOnHub unlocks the door without a webhook, and returns the webhook's content.
func (f *panelFixture) unlockOnHub() hub.Notification {
	return hub.Notification{StateEvents: []hub.StateEvent{f.Location.SetHubState("Front door", "lock", "lock", "unlocked")}}
}

func (f *panelFixture) requireStaleUntilSynced() {
	f.t.Helper()
	require.False(f.t, f.Location.GetCurrent().IsHubReachable)
	require.NoError(f.t, f.server.RunTasks())
	require.True(f.t, f.Location.GetCurrent().IsHubReachable)
	require.Equal(f.t, "unlocked", f.Location.GetValue("Front door", "lock"))
}

func TestEventMissedWhileNoInstanceRanIsRepairedAfterAStart(t *testing.T) {
	t.Parallel()
	f := newMonitoredFixture(t)
	f.server.Clock.Advance(time.Second)
	f.unlockOnHub()

	runHeartbeats(f.server.AddInstance())

	f.requireStaleUntilSynced()
}

func TestInstanceThatStartsBesideARunningOneMarksNothingStale(t *testing.T) {
	t.Parallel()
	f := newMonitoredFixture(t)
	f.server.Clock.Advance(time.Second)

	runHeartbeats(f.server, f.server.AddInstance())

	assert.True(t, f.Location.GetCurrent().IsHubReachable)
}

func TestEventMissedWhileTheDatabaseWasDownIsRepaired(t *testing.T) {
	t.Parallel()
	f := newMonitoredFixture(t)
	f.server.Clock.Advance(time.Second)
	f.unlockOnHub()
	f.server.SetDatabaseReachable(false)
	require.Error(t, f.server.App.Jobs.RunTimer(t.Context(), outage.HeartbeatTimer))
	f.server.SetDatabaseReachable(true)

	runHeartbeats(f.server)

	f.requireStaleUntilSynced()
}

func TestWebhookThatCouldNotBeStoredSyncsOnlyItsLocation(t *testing.T) {
	t.Parallel()
	f := newMonitoredFixture(t)
	otherLocation := f.server.LinkLocation(f.owner)
	notification := f.unlockOnHub()
	f.server.SetDatabaseReachable(false)
	f.Location.PostWebhook(notification).RequireError(api.ErrorCodeInternal)
	f.server.SetDatabaseReachable(true)

	runHeartbeats(f.server)

	assert.True(t, otherLocation.GetCurrent().IsHubReachable)
	f.requireStaleUntilSynced()
}

func TestStreamIsCorrectedAfterADatabaseCrashReusesItsRevision(t *testing.T) {
	t.Parallel()
	f := newMonitoredFixture(t)
	f.Location.EmitState("Lamp", "switch", "switch", "on")
	events := f.owner.OpenStream(f.ID)
	// A crash loses the last asynchronous commit and empties unlogged tables.
	f.executeSQL("UPDATE locations SET revision = revision - 1; TRUNCATE heartbeat")
	f.Location.EmitState("Lamp", "switch", "switch", "off")
	f.unlockOnHub()

	runHeartbeats(f.server)
	events.AdvanceClockUntilEvent()

	assert.False(t, events.ReadSnapshot().Location.IsHubReachable)
	f.requireStaleUntilSynced()
}

func TestSyncInterruptedByAKilledInstanceIsRepeatedByAnother(t *testing.T) {
	t.Parallel()
	f := newPanelFixture(t)
	f.unlockOnHub()
	instance := f.server.AddInstance()
	f.server.Hub.AfterListDevices = instance.Kill
	f.server.Clock.Advance(30 * time.Minute)
	instance.RunTimer(location.SyncTimer)
	require.Error(t, instance.RunTasks())
	f.server.Hub.AfterListDevices = func() {}

	f.server.AdvanceAndRunTimer(90*time.Second, location.SyncTimer)

	assert.Equal(t, "unlocked", f.Location.GetValue("Front door", "lock"))
}
