package apitest

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"tilelight/server/api"
	"tilelight/server/internal/testserver"
)

// requireLockPIN checks that tile is protected by the PIN of addProtectedLock.
func (f *panelFixture) requireLockPIN(tile api.Tile) {
	f.t.Helper()
	unlockThroughTile(f.owner, tile).RequireError(api.ErrorCodePINRequired)
	f.owner.SubmitPIN(tile, correctPIN).RequireSuccess()
}

func TestRenamingAndMovingKeepThePIN(t *testing.T) {
	t.Parallel()
	f := newPanelFixture(t)

	f.requireLockPIN(testserver.Decode[api.Tile](f.patchTile(f.addProtectedLock(), testserver.Object{"label": "Door", "x": 2})))
}

func TestEditsThatDropAPINNeedIt(t *testing.T) {
	t.Parallel()
	f := newPanelFixture(t)
	tile := f.addProtectedLock()

	for _, response := range []*testserver.Response{
		f.patchTile(tile, testserver.Object{"pin": nil}),
		f.patchTile(tile, testserver.Object{"pin": wrongPIN}),
		f.patchTile(tile, testserver.Object{"attribute": "battery"}),
		f.patchTile(tile, testserver.Object{"deviceId": f.Location.GetDevice("Lamp").ID}),
		f.PostTile(api.TileCreate{SourceTileID: &tile.ID, PIN: new(wrongPIN)}),
		f.removeTile(tile),
	} {
		response.RequireError(api.ErrorCodePINRequired)
	}
}

func TestPINGrantAllowsClearingThePIN(t *testing.T) {
	t.Parallel()
	f := newPanelFixture(t)
	tile := f.addProtectedLock()
	f.owner.SubmitPIN(tile, correctPIN).RequireSuccess()

	f.patchTile(tile, testserver.Object{"pin": nil}).RequireSuccess()

	unlockThroughTile(f.owner, tile).RequireSuccess()
}

func TestRecentSignInReplacesAPINAndEndsItsGrants(t *testing.T) {
	t.Parallel()
	f := newPanelFixture(t)
	tile := f.addProtectedLock()
	f.owner.SubmitPIN(tile, correctPIN).RequireSuccess()

	f.server.SignIn(ownerEmail).Patch(testserver.GetTilePath(tile), testserver.Object{"pin": "86420975"}).RequireSuccess()

	unlockThroughTile(f.owner, tile).RequireError(api.ErrorCodePINRequired)
	f.owner.SubmitPIN(tile, "86420975").RequireSuccess()
}

func TestDeletingAPanelWithAPINNeedsARecentSignIn(t *testing.T) {
	t.Parallel()
	f := newPanelFixture(t)
	f.addProtectedLock()

	f.owner.Delete(f.Path()).RequireError(api.ErrorCodeRecentSignInRequired)
	f.server.SignIn(ownerEmail).Delete(f.Path()).RequireSuccess()
}

func TestEveryNewTileForAProtectedLockInheritsItsPINAndLockout(t *testing.T) {
	t.Parallel()
	f := newPanelFixture(t)
	olderPanel := f.Location.CreatePanel("Older")
	olderTile, removedTile := olderPanel.AddDeviceTile("Front door", ""), olderPanel.AddDeviceTile("Front door", "")
	f.removeTile(removedTile).RequireSuccess()
	tile := f.addProtectedLock()
	lockout := f.triggerLockout(tile)

	for origin, newTile := range map[string]api.Tile{
		"duplicated panel":             f.duplicatePanel().ListTiles()[0],
		"duplicated unprotected panel": f.decodePanel(f.owner.Post(olderPanel.Path()+"/duplicate", api.PanelDuplicate{})).ListTiles()[0],
		"duplicated tile":              f.AddTile(api.TileCreate{SourceTileID: &tile.ID}),
		"duplicated unprotected tile":  f.AddTile(api.TileCreate{SourceTileID: &olderTile.ID}),
		"another panel":                f.Location.CreatePanel("Other").AddDeviceTile("Front door", ""),
		"template":                     f.createFromTemplate(api.PanelTemplateSecurity).ListTiles()[1],
		"restored unprotected tile":    testserver.Decode[api.Tile](f.restoreTile(removedTile)),
		"retargeted device":            testserver.Decode[api.Tile](f.patchTile(f.AddDeviceTile("Lamp", ""), testserver.Object{"deviceId": tile.DeviceID})),
		"retargeted attribute":         testserver.Decode[api.Tile](f.patchTile(f.AddDeviceTile("Front door", "battery"), testserver.Object{"attribute": "lock"})),
	} {
		assert.Equal(t, lockout.RetryAt, newTile.PINLockedUntil, origin)
		unlockThroughTile(f.owner, newTile).RequireError(api.ErrorCodePINRequired)
	}
	assert.Len(t, queryStrings(t, f.server, "SELECT DISTINCT pin_hash FROM tiles WHERE pin_hash IS NOT NULL"), 1)
}

func TestReadingTileOfAProtectedLockHasNoPIN(t *testing.T) {
	t.Parallel()
	f := newPanelFixture(t)
	f.addProtectedLock()

	assert.Nil(t, f.AddDeviceTile("Front door", "battery").PINLength)
}

func TestChoosingThePINOfANewTileForAProtectedLockNeedsARecentSignIn(t *testing.T) {
	t.Parallel()
	f := newPanelFixture(t)
	lockID := f.addProtectedLock().DeviceID

	for _, response := range []*testserver.Response{
		f.PostTile(api.TileCreate{Kind: new(api.TileKindDevice), DeviceID: lockID, PIN: new(wrongPIN)}),
		f.patchTile(f.AddDeviceTile("Lamp", ""), testserver.Object{"deviceId": lockID, "pin": nil}),
	} {
		response.RequireError(api.ErrorCodeRecentSignInRequired)
	}
}

func TestTileWithAKnownPINLosesItAndItsGrantWhenRetargetedToAProtectedLock(t *testing.T) {
	t.Parallel()
	f := newPanelFixture(t)
	lockID := f.addProtectedLock().DeviceID
	lampTile := f.AddProtectedTile("Lamp", wrongPIN)
	f.owner.SubmitPIN(lampTile, wrongPIN).RequireSuccess()

	f.requireLockPIN(f.AddTile(api.TileCreate{SourceTileID: &lampTile.ID, DeviceID: lockID}))
	f.requireLockPIN(testserver.Decode[api.Tile](f.patchTile(lampTile, testserver.Object{"deviceId": lockID})))
}

func TestPINOfAReadingTileIsNeverInherited(t *testing.T) {
	t.Parallel()
	f := newPanelFixture(t)
	f.patchTile(f.AddDeviceTile("Front door", "battery"), testserver.Object{"pin": wrongPIN}).RequireSuccess()

	assert.Nil(t, f.AddDeviceTile("Front door", "").PINLength)
}

func TestRestoredTileKeepsItsPINAndLockout(t *testing.T) {
	t.Parallel()
	f := newPanelFixture(t)
	tile := f.AddProtectedTile("Front door", correctPIN)
	f.triggerLockout(tile)
	f.removeTile(tile).RequireSuccess()

	f.restoreTile(tile).RequireSuccess()

	f.owner.SubmitPIN(tile, correctPIN).RequireError(api.ErrorCodePINLocked)
	f.server.Clock.Advance(time.Minute)
	f.requireLockPIN(tile)
}

func TestSecondTileForAProtectedSceneInheritsItsPIN(t *testing.T) {
	t.Parallel()
	f := newPanelFixture(t)
	request := api.TileCreate{Kind: new(api.TileKindScene), SceneID: new(f.Location.AddScene("Open up").ID)}
	f.patchTile(f.AddTile(request), testserver.Object{"pin": correctPIN}).RequireSuccess()

	f.owner.SubmitPIN(f.AddTile(request), correctPIN).RequireSuccess()
}
