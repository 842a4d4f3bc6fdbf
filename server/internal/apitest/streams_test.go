package apitest

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tilelight/server/api"
	"tilelight/server/internal/stream"
	"tilelight/server/internal/testserver"
)

// openRemoteStream opens user's stream of the panel on a second instance.
func (f *panelFixture) openRemoteStream(user *testserver.Client) *testserver.Stream {
	f.t.Helper()
	instance := f.server.AddInstance()
	f.waitForSubscribers(2)
	return instance.NewClient(user.Token).OpenStream(f.ID)
}

func (f *panelFixture) waitForSubscribers(expectedCount int) {
	f.t.Helper()
	f.server.WaitUntil(func() bool {
		return f.server.Redis.PubSubNumSub(stream.ChannelName)[stream.ChannelName] == expectedCount
	})
}

func TestHubEventReachesAStreamOnAnotherInstance(t *testing.T) {
	t.Parallel()
	f := newPanelFixture(t)
	tile := f.AddDeviceTile("Lamp", "")
	events := f.openRemoteStream(f.owner)

	f.Location.EmitState("Lamp", "switch", "switch", "on")

	event := events.ReadDeviceState()
	assert.Equal(t, *tile.DeviceID, event.DeviceID)
	assert.JSONEq(t, `"on"`, string(event.States[0].Value))
}

func TestEditReachesAStreamOnAnotherInstance(t *testing.T) {
	t.Parallel()
	f := newPanelFixture(t)
	events := f.openRemoteStream(f.owner)

	tile := f.AddDeviceTile("Lamp", "")

	assert.Equal(t, []api.Tile{tile}, events.ReadSnapshot().Tiles)
}

func TestRevocationClosesAStreamOnAnotherInstance(t *testing.T) {
	t.Parallel()
	f := newPanelFixture(t)
	viewer, share := f.addSharedUser(api.ShareRoleViewer)
	events := f.openRemoteStream(viewer)

	f.owner.Delete(testserver.GetSharePath(share)).RequireSuccess()

	events.RequireAccessRemoved(api.AccessRemovedEventReasonRevoked)
	viewer.Get(f.Path() + "/stream").RequireError(api.ErrorCodeNotFound)
}

func TestRevocationClosesAStreamWithRedisDown(t *testing.T) {
	t.Parallel()
	f := newPanelFixture(t)
	viewer, share := f.addSharedUser(api.ShareRoleViewer)
	events := f.openRemoteStream(viewer)
	f.server.Redis.Close()

	f.owner.Delete(testserver.GetSharePath(share)).RequireSuccess()
	f.server.Clock.Advance(2 * time.Second)

	events.RequireAccessRemoved(api.AccessRemovedEventReasonRevoked)
}

func TestStreamRecoversAfterARedisRestart(t *testing.T) {
	t.Parallel()
	f := newPanelFixture(t)
	f.AddDeviceTile("Lamp", "")
	events := f.openRemoteStream(f.owner)
	f.server.Redis.Close()
	f.Location.EmitState("Lamp", "switch", "switch", "on")

	require.NoError(t, f.server.Redis.Restart())
	f.waitForSubscribers(2)
	events.AdvanceClockUntilEvent()

	assert.JSONEq(t, `"on"`, string(events.ReadSnapshot().Devices[0].LastStatus[0].Value))
	f.Location.EmitState("Lamp", "switch", "switch", "off")
	assert.JSONEq(t, `"off"`, string(events.ReadDeviceState().States[0].Value))
}

func TestStreamRecoversAfterDroppedDatabaseConnections(t *testing.T) {
	t.Parallel()
	f := newPanelFixture(t)
	instance := f.server.AddInstance()
	events := instance.NewClient(f.owner.Token).OpenStream(f.ID)
	for _, connection := range instance.DB.Pool.AcquireAllIdle(t.Context()) {
		f.executeSQL("SELECT pg_terminate_backend($1, 10000)", connection.Conn().PgConn().PID())
		connection.Release()
	}

	tile := f.AddDeviceTile("Lamp", "")
	events.AdvanceClockUntilEvent()

	assert.Equal(t, []api.Tile{tile}, events.ReadSnapshot().Tiles)
}

func TestSharedUsersStreamOmitsAttributesAndDevicesThatNoTileUses(t *testing.T) {
	t.Parallel()
	f := newPanelFixture(t)
	f.AddDeviceTile("Front door", "battery")
	member, _ := f.addSharedUser(api.ShareRoleMember)
	ownerEvents, memberEvents := f.owner.OpenStream(f.ID), member.OpenStream(f.ID)

	f.Location.EmitState("Window", "battery", "battery", 10)
	f.Location.EmitState("Front door", "lock", "lock", "unlocked")
	f.Location.EmitState("Front door", "battery", "battery", 50)

	assert.Equal(t, []string{"lock"}, listAttributeNames(ownerEvents.ReadDeviceState().States))
	assert.JSONEq(t, "50", string(memberEvents.ReadDeviceState().States[0].Value))
}

func TestRoleChangeReachesAnOpenStream(t *testing.T) {
	t.Parallel()
	f := newPanelFixture(t)
	member, share := f.addSharedUser(api.ShareRoleMember)
	events := member.OpenStream(f.ID)

	f.owner.Patch(testserver.GetSharePath(share), testserver.Object{"role": "viewer"}).RequireSuccess()

	assert.Equal(t, api.RoleViewer, events.ReadSnapshot().Role)
}

func TestStreamClosesAtItsSharesEndDate(t *testing.T) {
	t.Parallel()
	f := newPanelFixture(t)
	member, share := f.addSharedUser(api.ShareRoleMember)
	f.owner.Patch(testserver.GetSharePath(share), testserver.Object{"endsAt": f.server.Clock.Now().Add(time.Hour)}).RequireSuccess()
	events := member.OpenStream(f.ID)

	f.server.Clock.Advance(time.Hour)

	events.RequireAccessRemoved(api.AccessRemovedEventReasonRevoked)
}

func TestSignOutClosesOnlyThatSessionsStream(t *testing.T) {
	t.Parallel()
	f := newPanelFixture(t)
	otherSession := f.server.SignIn(ownerEmail)
	events, otherEvents := f.owner.OpenStream(f.ID), otherSession.OpenStream(f.ID)

	otherSession.Delete("/auth/sessions/current").RequireSuccess()

	otherEvents.RequireAccessRemoved(api.AccessRemovedEventReasonSignedOut)
	f.AddDeviceTile("Lamp", "")
	assert.Len(t, events.ReadSnapshot().Tiles, 1)
}

func TestDeletingAPanelClosesItsStreams(t *testing.T) {
	t.Parallel()
	f := newPanelFixture(t)
	events := f.owner.OpenStream(f.ID)

	f.owner.Delete(f.Path()).RequireSuccess()

	events.RequireAccessRemoved(api.AccessRemovedEventReasonDeleted)
}

func TestTrialEndReachesAnOpenStream(t *testing.T) {
	t.Parallel()
	f := newPanelFixture(t)
	events := f.owner.OpenStream(f.ID)

	f.server.Clock.Advance(14 * 24 * time.Hour)

	assert.Equal(t, api.ConnectorStateExpired, events.ReadSnapshot().ConnectorState)
}

func TestStreamSendsAHeartbeatEvery15Seconds(t *testing.T) {
	t.Parallel()
	f := newPanelFixture(t)
	events := f.owner.OpenStream(f.ID)

	for range 2 {
		f.server.Clock.Advance(15 * time.Second)
		assert.Equal(t, f.server.Clock.Now(), testserver.ReadEvent[api.HeartbeatEvent](events, stream.HeartbeatEvent).ServerTime)
	}
}
