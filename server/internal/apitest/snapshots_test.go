package apitest

import (
	"context"
	"slices"
	"testing"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tilelight/server/api"
	"tilelight/server/internal/access"
	"tilelight/server/internal/database"
	"tilelight/server/internal/hub"
	"tilelight/server/internal/hub/hubtest"
)

func TestOwnerReceivesEveryAttributeOfThePanelsDevicesOnly(t *testing.T) {
	t.Parallel()
	f := newPanelFixture(t)
	f.AddDeviceTile("Window", "temperature")
	f.AddDeviceTile("Window", "battery")

	snapshot := f.GetSnapshot(f.owner)

	require.Len(t, snapshot.Devices, 1)
	assert.Equal(t, f.Location.GetDevice("Window").LastStatus, snapshot.Devices[0].LastStatus)
}

func TestSharedUserReceivesOnlyWhatTheTilesUse(t *testing.T) {
	t.Parallel()
	f := newPanelFixture(t)
	f.AddDeviceTile("Front door", "battery")
	f.Location.CreatePanel("Private").AddDeviceTile("Front door", "lock")
	member, _ := f.addSharedUser(api.ShareRoleMember)

	snapshot := f.GetSnapshot(member)

	require.Len(t, snapshot.Devices, 1)
	assert.Equal(t, []string{"battery"}, listAttributeNames(snapshot.Devices[0].LastStatus))
	assert.Equal(t, []string{"battery"}, snapshot.Devices[0].Capabilities)
	assert.Nil(t, snapshot.Devices[0].HubDeviceID)
	assert.Nil(t, snapshot.Location.TrialEndsAt)
}

func TestViewerReceivesEveryAttributeAndCommandOfAControl(t *testing.T) {
	t.Parallel()
	f := newPanelFixture(t)
	tile := f.AddDeviceTile("Pendant", "")
	viewer, _ := f.addSharedUser(api.ShareRoleViewer)

	snapshot := f.GetSnapshot(viewer)

	assert.Equal(t, []api.Tile{tile}, snapshot.Tiles)
	assert.ElementsMatch(t, []string{"switch", "level", "colorTemperature", "hue", "saturation"}, listAttributeNames(snapshot.Devices[0].LastStatus))
}

func TestRemovedDeviceKeepsItsTile(t *testing.T) {
	t.Parallel()
	f := newPanelFixture(t)
	f.AddDeviceTile("Front door", "")

	f.Location.UpdateHub(func(location *hubtest.Location) { location.Devices = location.Devices[1:] })

	snapshot := f.GetSnapshot(f.owner)
	assert.Len(t, snapshot.Tiles, 1)
	assert.Equal(t, api.DeviceHealthRemoved, snapshot.Devices[0].Health)
}

func TestLinkTileRevealsItsTargetOnlyOnceThatIsShared(t *testing.T) {
	t.Parallel()
	f := newPanelFixture(t)
	target := f.Location.CreatePanel("Bedroom")
	f.addLink(target)
	member, _ := f.addSharedUser(api.ShareRoleMember)
	events := member.OpenStream(f.ID)
	assert.Nil(t, events.Snapshot.Tiles[0].TargetPanelID)
	assert.Nil(t, events.Snapshot.Tiles[0].TargetPanelName)
	member.Get(target.Path()).RequireError(api.ErrorCodeNotFound)

	target.AddUser(member.User.Email, api.ShareRoleViewer)
	f.server.Clock.Advance(2 * time.Second)

	assert.Equal(t, &target.ID, events.ReadSnapshot().Tiles[0].TargetPanelID)
}

func TestLinkTileFollowsItsTargetsRenameAndDeletion(t *testing.T) {
	t.Parallel()
	f := newPanelFixture(t)
	target := f.Location.CreatePanel("Bedroom")
	f.addLink(target)
	events := f.owner.OpenStream(f.ID)

	f.owner.Patch(target.Path(), api.PanelUpdate{Name: new("Nursery")}).RequireSuccess()
	assert.Equal(t, new("Nursery"), events.ReadSnapshot().Tiles[0].TargetPanelName)

	f.owner.Delete(target.Path()).RequireSuccess()
	assert.Nil(t, events.ReadSnapshot().Tiles[0].TargetPanelID)
}

type queryCounter struct{ queryCount int }

func (c *queryCounter) TraceQueryStart(ctx context.Context, _ *pgx.Conn, _ pgx.TraceQueryStartData) context.Context {
	c.queryCount++
	return ctx
}

func (*queryCounter) TraceQueryEnd(context.Context, *pgx.Conn, pgx.TraceQueryEndData) {}

func (f *panelFixture) countSnapshotQueries() int {
	f.t.Helper()
	counter := &queryCounter{}
	poolConfig := f.server.DB.Pool.Config()
	poolConfig.ConnConfig.Tracer = counter
	pool, err := pgxpool.NewWithConfig(f.t.Context(), poolConfig)
	require.NoError(f.t, err)
	defer pool.Close()
	service := *f.server.App.Services.Panels
	service.DB = database.NewDB(pool)
	_, err = service.LoadSnapshot(f.t.Context(), access.Audience{PanelID: f.ID, Role: api.RoleOwner})
	require.NoError(f.t, err)
	return counter.queryCount
}

func TestSnapshotQueryCountIsIndependentOfTheTileCount(t *testing.T) {
	t.Parallel()
	f := newPanelFixture(t)
	f.AddDeviceTile("Lamp", "")
	expectedCount := f.countSnapshotQueries()

	for _, label := range []string{"Front door", "Pendant", "Window", "Window"} {
		f.AddDeviceTile(label, "")
	}

	assert.Equal(t, expectedCount, f.countSnapshotQueries())
}

func TestTilePastTheSubscriptionLimitIsMarkedAsDelayed(t *testing.T) {
	t.Parallel()
	f := newPanelFixture(t)
	f.AddDeviceTile("Window", "contact")
	f.AddDeviceTile("Window", "battery")
	capabilities := append(slices.Repeat([]string{"contactSensor"}, hub.MaxSubscribedCapabilities), "battery")
	f.executeSQL("UPDATE locations SET subscribed_capabilities = $1", capabilities)

	tiles := f.GetSnapshot(f.owner).Tiles

	assert.Nil(t, tiles[0].IsDelayed)
	assert.Equal(t, new(true), tiles[1].IsDelayed)
}
