package apitest

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"tilelight/server/api"
	"tilelight/server/internal/hub/hubtest"
	"tilelight/server/internal/location"
	"tilelight/server/internal/testserver"
)

// assertDenied checks that the latest attempt is logged as denied and that the hub has received nothing.
func assertDenied(t *testing.T, server *testserver.Server, linked *testserver.LinkedLocation) {
	t.Helper()
	assert.Equal(t, api.CommandResultDenied, linked.ListCommandLogs()[0].Result)
	assert.Zero(t, server.Hub.CountCalls("SendCommand")+server.Hub.CountCalls("ExecuteScene"))
}

func TestViewersCommandIsDeniedAndLogged(t *testing.T) {
	t.Parallel()
	server, panel, tile := startWithTile(t, hubtest.NewLock("Front door"))

	panel.AddUser("viewer@example.test", api.ShareRoleViewer).SendCommand(tile, "lock", "unlock").RequireError(api.ErrorCodeDenied)

	assertDenied(t, server, panel.Location)
}

func TestMemberUnlocksThroughTheLockTileButNotItsBatteryTile(t *testing.T) {
	t.Parallel()
	server, panel, lockTile := startWithTile(t, hubtest.NewLock("Front door"))
	member := panel.AddUser("member@example.test", api.ShareRoleMember)

	member.SendCommand(panel.AddDeviceTile("Front door", "battery"), "lock", "unlock").RequireError(api.ErrorCodeDenied)

	assertDenied(t, server, panel.Location)
	member.SendCommand(lockTile, "lock", "unlock").RequireSuccess()
}

func TestMemberCannotReachADeviceThatIsNotOnThePanel(t *testing.T) {
	t.Parallel()
	server, linked := startWithLocation(t, hubtest.NewLock("Front door"), hubtest.NewLock("Safe"))
	panel := linked.CreatePanel("Guests")
	sharedTile, privateTile := panel.AddDeviceTile("Front door", ""), linked.CreatePanel("Private").AddDeviceTile("Safe", "")
	member := panel.AddUser("member@example.test", api.ShareRoleMember)
	sharedTile.DeviceID = privateTile.DeviceID

	member.SendCommand(privateTile, "lock", "unlock").RequireError(api.ErrorCodeNotFound)
	member.SendCommand(sharedTile, "lock", "unlock").RequireError(api.ErrorCodeNotFound)

	assertDenied(t, server, linked)
}

func TestCommandOutsideTheCatalogIsDeniedToTheOwner(t *testing.T) {
	t.Parallel()
	server, panel, tile := startWithTile(t, hubtest.NewLock("Front door"))

	panel.Location.Owner.SendCommand(tile, "lockCodes", "setCode", 9, "0000").RequireError(api.ErrorCodeDenied)

	assertDenied(t, server, panel.Location)
}

func TestCommandWithoutAPINGrantIsDeniedAndLogged(t *testing.T) {
	t.Parallel()
	server, linked := startWithLocation(t, hubtest.NewLock("Front door"))
	tile := linked.CreatePanel("Hall").AddProtectedTile("Front door", "1234")

	linked.Owner.SendCommand(tile, "lock", "unlock").RequireError(api.ErrorCodePINRequired)

	assertDenied(t, server, linked)
}

func TestExpiredLocationSendsNoCommand(t *testing.T) {
	t.Parallel()
	server, panel, tile := startWithTile(t, hubtest.NewSwitch("Lamp"))
	server.Clock.Advance(location.TrialDuration)

	panel.Location.Owner.SendCommand(tile, "switch", "on").RequireError(api.ErrorCodeLicenseNeeded)

	assertDenied(t, server, panel.Location)
}
