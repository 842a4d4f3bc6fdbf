package apitest

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"tilelight/server/api"
	"tilelight/server/internal/hub/hubtest"
	"tilelight/server/internal/testserver"
)

// startWithSceneTile starts a server with a panel that has a tile for the scene "Good night". pin is optional.
func startWithSceneTile(t *testing.T, pin *string) (*testserver.Server, *testserver.Panel, api.Tile) {
	t.Helper()
	server, linked := startWithLocation(t)
	panel := linked.CreatePanel("Hall")
	return server, panel, panel.AddTile(api.TileCreate{Kind: new(api.TileKindScene), SceneID: new(linked.AddScene("Good night").ID), PIN: pin})
}

func executeScene(user *testserver.Client, tile api.Tile) *testserver.Response {
	return user.Post("/scenes/"+tile.SceneID.String()+"/execute", api.SceneExecution{TileID: tile.ID})
}

func TestSceneTileRunsItsSceneAndIsLogged(t *testing.T) {
	t.Parallel()
	server, panel, tile := startWithSceneTile(t, nil)

	executeScene(panel.AddUser("member@example.test", api.ShareRoleMember).Client, tile).RequireSuccess()

	entry := panel.Location.ListCommandLogs()[0]
	assert.Equal(t, []string{"Good night"}, server.Hub.ExecutedSceneIDs())
	assert.Equal(t, tile.SceneID, entry.SceneID)
	assert.Equal(t, api.CommandResultOk, entry.Result)
}

func TestViewerCannotRunAScene(t *testing.T) {
	t.Parallel()
	server, panel, tile := startWithSceneTile(t, nil)

	executeScene(panel.AddUser("viewer@example.test", api.ShareRoleViewer).Client, tile).RequireError(api.ErrorCodeDenied)

	assertDenied(t, server, panel.Location)
}

func TestProtectedSceneTileNeedsItsPIN(t *testing.T) {
	t.Parallel()
	_, panel, tile := startWithSceneTile(t, new("1234"))
	owner := panel.Location.Owner

	executeScene(owner, tile).RequireError(api.ErrorCodePINRequired)
	owner.SubmitPIN(tile, "1234").RequireSuccess()
	executeScene(owner, tile).RequireSuccess()
}

func TestSceneTileCannotRunAnotherScene(t *testing.T) {
	t.Parallel()
	server, panel, tile := startWithSceneTile(t, nil)
	tile.SceneID = new(panel.Location.AddScene("Open all doors").ID)

	executeScene(panel.Location.Owner, tile).RequireError(api.ErrorCodeNotFound)

	assertDenied(t, server, panel.Location)
}

func TestRemovedSceneKeepsItsTileAndDoesNotRun(t *testing.T) {
	t.Parallel()
	_, panel, tile := startWithSceneTile(t, nil)
	linked := panel.Location

	linked.UpdateHub(func(location *hubtest.Location) { location.Scenes = nil })

	assert.Empty(t, testserver.Decode[api.SceneList](linked.Owner.Get(linked.Path()+"/scenes")).Items)
	assert.True(t, panel.GetSnapshot(linked.Owner).Scenes[0].IsRemoved)
	executeScene(linked.Owner, tile).RequireError(api.ErrorCodeDeviceUnavailable)
}
