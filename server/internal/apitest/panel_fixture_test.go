package apitest

import (
	"testing"

	"github.com/stretchr/testify/require"

	"tilelight/server/api"
	"tilelight/server/internal/hub/hubtest"
	"tilelight/server/internal/testserver"
)

// panelFixture is an empty panel in a location with a lock, a switch, a light and a multi-sensor.
type panelFixture struct {
	*testserver.Panel
	t      testing.TB
	server *testserver.Server
	owner  *testserver.Client
}

func newPanelFixture(t testing.TB) *panelFixture {
	t.Helper()
	return addPanelOwner(t, testserver.New(t), ownerEmail)
}

func addPanelOwner(t testing.TB, server *testserver.Server, email string) *panelFixture {
	t.Helper()
	owner := server.SignIn(email)
	location := server.LinkLocation(owner,
		hubtest.MoveToRoom("Hall", hubtest.NewLock("Front door")),
		hubtest.MoveToRoom("Den", hubtest.NewSwitch("Lamp")),
		hubtest.NewLight("Pendant"),
		hubtest.MoveToRoom("Den", hubtest.NewMultiSensor("Window")),
	)
	return &panelFixture{Panel: location.CreatePanel("Hallway"), t: t, server: server, owner: owner}
}

func (f *panelFixture) addUnrelatedOwner() *panelFixture {
	return addPanelOwner(f.t, f.server, "unrelated@example.test")
}

// addSharedUser shares the panel with a new user, who accepts.
func (f *panelFixture) addSharedUser(role api.ShareRole) (*testserver.Client, api.Share) {
	user := f.AddUser(string(role)+"@example.test", role)
	return user.Client, user.Share
}

func (f *panelFixture) addSpacer(x, y, w, h int) api.Tile {
	f.t.Helper()
	return f.AddTile(api.TileCreate{Kind: new(api.TileKindSpacer), X: &x, Y: &y, W: &w, H: &h})
}

func (f *panelFixture) addLink(target *testserver.Panel) {
	f.t.Helper()
	f.AddTile(api.TileCreate{Kind: new(api.TileKindPanelLink), TargetPanelID: &target.ID})
}

func (f *panelFixture) patchTile(tile api.Tile, fields testserver.Object) *testserver.Response {
	return f.owner.Patch(testserver.GetTilePath(tile), fields)
}

func (f *panelFixture) removeTile(tile api.Tile) *testserver.Response {
	return f.owner.Delete(testserver.GetTilePath(tile))
}

func (f *panelFixture) restoreTile(tile api.Tile) *testserver.Response {
	return f.owner.Post(testserver.GetTilePath(tile)+"/restore", nil)
}

// decodePanel returns the panel that response created in the fixture's location.
func (f *panelFixture) decodePanel(response *testserver.Response) *testserver.Panel {
	f.t.Helper()
	return &testserver.Panel{Panel: testserver.Decode[api.Panel](response), Location: f.Location}
}

func (f *panelFixture) duplicatePanel() *testserver.Panel {
	return f.decodePanel(f.owner.Post(f.Path()+"/duplicate", api.PanelDuplicate{}))
}

func (f *panelFixture) createFromTemplate(template api.PanelTemplate) *testserver.Panel {
	return f.decodePanel(f.owner.Post("/panels", api.PanelCreate{LocationID: f.LocationID, Name: "Starter", Template: &template}))
}

func (f *panelFixture) executeSQL(statement string, arguments ...any) {
	f.t.Helper()
	_, err := f.server.DB.Pool.Exec(f.t.Context(), statement, arguments...)
	require.NoError(f.t, err)
}

// insertSpacers fills the first column of the panel with tileCount spacers, without the API.
func (f *panelFixture) insertSpacers(tileCount int) {
	f.executeSQL(`INSERT INTO tiles (id, panel_id, kind, x, y, w, h, icon_id)
		SELECT gen_random_uuid(), $1, 'spacer', 0, y - 1, 1, 1, '' FROM generate_series(1, $2::integer) AS y`, f.ID, tileCount)
}

func listPanelSummaries(user *testserver.Client) []api.PanelSummary {
	return testserver.Decode[api.PanelSummaryList](user.Get("/panels")).Items
}

// listAreas returns x, y, w and h of each tile.
func listAreas(tiles ...api.Tile) [][4]int {
	areas := make([][4]int, len(tiles))
	for index, tile := range tiles {
		areas[index] = [4]int{tile.X, tile.Y, tile.W, tile.H}
	}
	return areas
}

func listAttributeNames(states []api.AttributeState) []string {
	names := make([]string, len(states))
	for index, state := range states {
		names[index] = state.Attribute
	}
	return names
}
