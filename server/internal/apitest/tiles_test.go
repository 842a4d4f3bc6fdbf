package apitest

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"tilelight/server/api"
	"tilelight/server/internal/hub/hubtest"
	"tilelight/server/internal/panel"
	"tilelight/server/internal/testserver"
)

var spacerRequest = api.TileCreate{Kind: new(api.TileKindSpacer)}

func TestTileWithoutAPositionTakesTheFirstFreeOne(t *testing.T) {
	t.Parallel()
	f := newPanelFixture(t)
	f.addSpacer(1, 0, 4, 1)

	wideTile := f.AddTile(api.TileCreate{Kind: new(api.TileKindClock), W: new(2)})
	narrowTile := f.AddTile(spacerRequest)

	assert.Equal(t, [][4]int{{0, 1, 2, 1}, {0, 0, 1, 1}}, listAreas(wideTile, narrowTile))
}

func TestTileCannotOverlapOrLeaveTheGrid(t *testing.T) {
	t.Parallel()
	f := newPanelFixture(t)
	f.addSpacer(0, 0, 2, 2)
	tile := f.addSpacer(4, 0, 1, 1)

	f.PostTile(api.TileCreate{Kind: new(api.TileKindClock), X: new(1), Y: new(1)}).RequireError(api.ErrorCodeTileOverlap)
	f.patchTile(tile, testserver.Object{"x": 1}).RequireError(api.ErrorCodeTileOverlap)
	f.patchTile(tile, testserver.Object{"w": 3}).RequireError(api.ErrorCodeTileOutOfBounds)
}

func TestDatabaseRejectsTilesThatShareOneCell(t *testing.T) {
	t.Parallel()
	f := newPanelFixture(t)
	f.addSpacer(0, 0, 2, 2)
	adjacentTile := f.addSpacer(2, 1, 1, 1)

	_, err := f.server.DB.Pool.Exec(t.Context(), "UPDATE tiles SET x = 1 WHERE id = $1", adjacentTile.ID)

	assert.ErrorContains(t, err, "tiles_no_overlap")
}

func TestInvalidTileNamesTheField(t *testing.T) {
	t.Parallel()
	f := newPanelFixture(t)
	lampID := f.Location.GetDevice("Lamp").ID

	for expectedField, request := range map[string]api.TileCreate{
		"kind":      {},
		"y":         {Kind: new(api.TileKindClock), X: new(1)},
		"sceneId":   {Kind: new(api.TileKindScene)},
		"deviceId":  {Kind: new(api.TileKindClock), DeviceID: &lampID},
		"attribute": {Kind: new(api.TileKindDevice), DeviceID: &lampID, Attribute: new("battery")},
	} {
		assert.Equal(t, expectedField, *f.PostTile(request).RequireError(api.ErrorCodeInvalidRequest).Field)
	}
}

func TestTileCannotReferToAnotherUsersResources(t *testing.T) {
	t.Parallel()
	f := newPanelFixture(t)
	other := f.addUnrelatedOwner()
	source := testserver.Decode[api.MediaSource](other.owner.Post("/media-sources",
		api.MediaSourceCreate{URL: new("http://camera.example/still.jpg"), Fit: api.MediaFitCover}))

	for _, request := range []api.TileCreate{
		{Kind: new(api.TileKindDevice), DeviceID: new(other.Location.GetDevice("Lamp").ID)},
		{Kind: new(api.TileKindScene), SceneID: new(other.Location.AddScene("Movie").ID)},
		{Kind: new(api.TileKindMedia), MediaID: &source.ID},
		{Kind: new(api.TileKindPanelLink), TargetPanelID: &other.ID},
		{SourceTileID: new(other.AddDeviceTile("Lamp", "").ID)},
	} {
		f.PostTile(request).RequireError(api.ErrorCodeNotFound)
	}
}

func TestTileCannotShowADeviceOfTheOwnersOtherLocation(t *testing.T) {
	t.Parallel()
	f := newPanelFixture(t)
	otherDevice := f.server.LinkLocation(f.owner, hubtest.NewSwitch("Pump")).GetDevice("Pump")

	f.patchTile(f.AddDeviceTile("Lamp", ""), testserver.Object{"deviceId": otherDevice.ID}).RequireError(api.ErrorCodeNotFound)
}

func TestRepeatedTileCreationAddsOneTile(t *testing.T) {
	t.Parallel()
	f := newPanelFixture(t)
	request := api.TileCreate{ID: new(uuid.New()), Kind: new(api.TileKindClock)}

	countByStatus := testserver.SendConcurrently(4, func(int) *testserver.Response { return f.PostTile(request) })

	assert.Equal(t, map[int]int{http.StatusCreated: 4}, countByStatus)
	assert.Len(t, f.ListTiles(), 1)
	f.Location.CreatePanel("Other").PostTile(request).RequireError(api.ErrorCodeIDConflict)
}

func TestTileLimitHoldsUnderConcurrentRequests(t *testing.T) {
	t.Parallel()
	f := newPanelFixture(t)
	removedTile := f.AddTile(spacerRequest)
	f.removeTile(removedTile).RequireSuccess()
	f.insertSpacers(196)

	countByStatus := testserver.SendConcurrently(10, func(int) *testserver.Response { return f.PostTile(spacerRequest) })

	assert.Equal(t, map[int]int{http.StatusCreated: 4, http.StatusUnprocessableEntity: 6}, countByStatus)
	assert.Equal(t, 200, *f.restoreTile(removedTile).RequireError(api.ErrorCodeTileLimit).Limit)
}

func TestTileUpdateNormalizesKeepsAndClearsFields(t *testing.T) {
	t.Parallel()
	f := newPanelFixture(t)
	tile := f.AddTile(api.TileCreate{Kind: new(api.TileKindClock), Label: new("Time"), IconID: new("clock")})

	updated := testserver.Decode[api.Tile](f.patchTile(tile, testserver.Object{"label": nil, "colorOverride": " a1c "}))

	tile.Label, tile.ColorOverride = nil, new("#AA11CC")
	assert.Equal(t, tile, updated)
}

func TestRetargetedTileKeepsItsAttributeIfTheNewDeviceHasIt(t *testing.T) {
	t.Parallel()
	f := newPanelFixture(t)
	tile := f.AddDeviceTile("Front door", "battery")

	onSensor := testserver.Decode[api.Tile](f.patchTile(tile, testserver.Object{"deviceId": f.Location.GetDevice("Window").ID}))
	onSwitch := testserver.Decode[api.Tile](f.patchTile(tile, testserver.Object{"deviceId": f.Location.GetDevice("Lamp").ID}))

	assert.Equal(t, "battery", *onSensor.Attribute)
	assert.Equal(t, "switch", *onSwitch.Attribute)
}

func TestConcurrentEditsOfDifferentFieldsBothPersist(t *testing.T) {
	t.Parallel()
	f := newPanelFixture(t)
	tile := f.AddDeviceTile("Lamp", "")
	changes := []testserver.Object{{"x": 3}, {"label": "Reading lamp"}}

	testserver.SendConcurrently(2, func(index int) *testserver.Response { return f.patchTile(tile, changes[index]) })

	tile.X, tile.Label = 3, new("Reading lamp")
	assert.Equal(t, []api.Tile{tile}, f.ListTiles())
}

func TestLayoutSwapsTwoTiles(t *testing.T) {
	t.Parallel()
	f := newPanelFixture(t)
	first, second := f.addSpacer(0, 0, 1, 1), f.addSpacer(1, 0, 1, 1)

	positions := []api.TilePosition{{ID: first.ID, X: 1, W: 1, H: 1}, {ID: second.ID, X: 0, W: 1, H: 1}}
	f.owner.Patch(f.Path()+"/layout", api.LayoutUpdate{Tiles: positions}).RequireSuccess()

	assert.Equal(t, second.ID, f.ListTiles()[0].ID)
}

func TestRefusedLayoutChangesNothing(t *testing.T) {
	t.Parallel()
	f := newPanelFixture(t)
	tile := f.addSpacer(0, 0, 1, 1)
	f.addSpacer(3, 0, 1, 1)
	foreignTile := f.Location.CreatePanel("Other").AddTile(spacerRequest)
	expected := f.GetSnapshot(f.owner)

	for expectedCode, update := range map[api.ErrorCode]api.LayoutUpdate{
		api.ErrorCodeTileOverlap:     {Columns: new(8), Tiles: []api.TilePosition{{ID: tile.ID, W: 4, H: 1}}},
		api.ErrorCodeTileOutOfBounds: {Columns: new(2), Tiles: []api.TilePosition{{ID: tile.ID, W: 2, H: 1}}},
		api.ErrorCodeNotFound:        {Tiles: []api.TilePosition{{ID: foreignTile.ID, Y: 5, W: 1, H: 1}}},
	} {
		f.owner.Patch(f.Path()+"/layout", update).RequireError(expectedCode)
	}

	assert.Equal(t, expected, f.GetSnapshot(f.owner))
}

func TestRepeatedRemovalAndRestoreAreIdempotent(t *testing.T) {
	t.Parallel()
	f := newPanelFixture(t)
	tile := f.addSpacer(2, 3, 2, 1)

	f.removeTile(tile).RequireSuccess()
	f.removeTile(tile).RequireSuccess()
	assert.Empty(t, f.ListTiles())
	f.restoreTile(tile).RequireSuccess()
	f.restoreTile(tile).RequireSuccess()

	assert.Equal(t, []api.Tile{tile}, f.ListTiles())
}

func TestRestoredTileMovesIfItsPositionIsOccupied(t *testing.T) {
	t.Parallel()
	f := newPanelFixture(t)
	tile := f.addSpacer(2, 3, 2, 1)
	f.removeTile(tile).RequireSuccess()
	f.addSpacer(3, 3, 1, 1)

	assert.Equal(t, [][4]int{{0, 0, 2, 1}}, listAreas(testserver.Decode[api.Tile](f.restoreTile(tile))))
}

func TestRemovedTileExpiresAfterADay(t *testing.T) {
	t.Parallel()
	f := newPanelFixture(t)
	expiredTile, recentTile := f.AddTile(spacerRequest), f.AddTile(spacerRequest)
	f.removeTile(expiredTile).RequireSuccess()
	f.server.Clock.Advance(24 * time.Hour)
	f.removeTile(recentTile).RequireSuccess()

	f.restoreTile(expiredTile).RequireError(api.ErrorCodeNotFound)
	f.server.RunTimer(panel.CleanupTimer)

	assert.Equal(t, []string{recentTile.ID.String()}, queryStrings(t, f.server, "SELECT id::text FROM tiles"))
}
