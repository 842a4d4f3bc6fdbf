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

var dimCommand = api.KioskCommand{Command: api.KioskCommandCommandDimScreen}

type kioskFixture struct {
	server *testserver.Server
	owner  *testserver.Client
	panel  *testserver.Panel
	kiosk  *testserver.Kiosk
}

// startWithKiosk pairs a kiosk that reports status with the panel open.
func startWithKiosk(t *testing.T, status api.KioskStatus) kioskFixture {
	t.Helper()
	server, panel := startWithEmptyPanel(t)
	status.PanelID = &panel.ID
	kiosk := panel.PairKiosk(panel.Location.Owner, api.ShareRoleMember).ReportKioskStatus(status)
	return kioskFixture{server: server, owner: panel.Location.Owner, panel: panel, kiosk: kiosk}
}

func (f kioskFixture) sendCommand(sender *testserver.Client, command api.KioskCommand) *testserver.Response {
	return sender.Post(f.kiosk.Path()+"/commands", command)
}

func (f kioskFixture) createScriptClient() *testserver.Client {
	return f.server.NewClient(testserver.Decode[api.ScriptToken](f.kiosk.Post("/kiosks/current/script-token", nil)).Token)
}

func TestKioskListShowsTheReportedStatus(t *testing.T) {
	t.Parallel()
	fixture := startWithKiosk(t, api.KioskStatus{BatteryPercent: new(64)})

	kiosks := testserver.Decode[api.KioskList](fixture.owner.Get("/kiosks")).Items

	require.Len(t, kiosks, 1)
	assert.Equal(t, new("Hall"), kiosks[0].PanelName)
	assert.Equal(t, new(64), kiosks[0].BatteryPercent)
	assert.True(t, kiosks[0].IsOnline)
}

func TestUnpairedKioskWithBothSwitchesOffIsNotListed(t *testing.T) {
	t.Parallel()
	kiosk := testserver.New(t).SignIn(ownerEmail).ReportKioskStatus(api.KioskStatus{})

	assert.Empty(t, testserver.Decode[api.KioskList](kiosk.Get("/kiosks")).Items)
}

func TestRemoteAdminCommandReachesTheKioskFromAnotherInstance(t *testing.T) {
	t.Parallel()
	fixture := startWithKiosk(t, api.KioskStatus{RemoteAdmin: true})
	kioskStream := fixture.kiosk.OpenStream(fixture.panel.ID)

	fixture.sendCommand(fixture.server.AddInstance().NewClient(fixture.owner.Token), dimCommand).RequireSuccess()

	assert.Equal(t, dimCommand, testserver.ReadEvent[api.KioskCommand](kioskStream, stream.KioskCommandEvent))
}

func TestRemoteAdminCommandIsRefusedWhileItsSwitchIsOff(t *testing.T) {
	t.Parallel()
	fixture := startWithKiosk(t, api.KioskStatus{JSInterface: true})

	fixture.sendCommand(fixture.owner, dimCommand).RequireError(api.ErrorCodeRemoteAdminDisabled)
}

func TestKioskCommandIsRefusedWithoutAnOpenStream(t *testing.T) {
	t.Parallel()
	fixture := startWithKiosk(t, api.KioskStatus{RemoteAdmin: true})
	fixture.owner.OpenStream(fixture.panel.ID)

	fixture.sendCommand(fixture.owner, dimCommand).RequireError(api.ErrorCodeKioskOffline)
}

func TestKioskCommandIsRefusedAfterTheKioskStopsReporting(t *testing.T) {
	t.Parallel()
	fixture := startWithKiosk(t, api.KioskStatus{RemoteAdmin: true})
	fixture.kiosk.OpenStream(fixture.panel.ID)

	fixture.server.Clock.Advance(75 * time.Second)

	fixture.sendCommand(fixture.owner, dimCommand).RequireError(api.ErrorCodeKioskOffline)
}

func TestScreenOffCommandNeedsTheAdminPermission(t *testing.T) {
	t.Parallel()
	fixture := startWithKiosk(t, api.KioskStatus{RemoteAdmin: true})

	response := fixture.sendCommand(fixture.owner, api.KioskCommand{Command: api.KioskCommandCommandTurnScreenOff})

	response.RequireError(api.ErrorCodeAdminPermissionNeeded)
}

func TestOpenPanelCommandGrantsNoAccess(t *testing.T) {
	t.Parallel()
	fixture := startWithKiosk(t, api.KioskStatus{RemoteAdmin: true})
	otherPanel := fixture.panel.Location.CreatePanel("Office")

	response := fixture.sendCommand(fixture.owner, api.KioskCommand{Command: api.KioskCommandCommandOpenPanel, PanelID: &otherPanel.ID})

	response.RequireError(api.ErrorCodeNotFound)
}

func TestScriptTokenSendsACommand(t *testing.T) {
	t.Parallel()
	fixture := startWithKiosk(t, api.KioskStatus{JSInterface: true})
	kioskStream := fixture.kiosk.OpenStream(fixture.panel.ID)

	fixture.sendCommand(fixture.createScriptClient(), dimCommand).RequireSuccess()

	assert.Equal(t, dimCommand, testserver.ReadEvent[api.KioskCommand](kioskStream, stream.KioskCommandEvent))
}

func TestReplacedScriptTokenIsRefused(t *testing.T) {
	t.Parallel()
	fixture := startWithKiosk(t, api.KioskStatus{JSInterface: true})
	replacedScript := fixture.createScriptClient()

	fixture.createScriptClient()

	fixture.sendCommand(replacedScript, dimCommand).RequireError(api.ErrorCodeUnauthenticated)
}

func TestScriptTokenIsRefusedWhileItsSwitchIsOff(t *testing.T) {
	t.Parallel()
	fixture := startWithKiosk(t, api.KioskStatus{JSInterface: true})
	script := fixture.createScriptClient()

	fixture.kiosk.ReportKioskStatus(api.KioskStatus{PanelID: &fixture.panel.ID, RemoteAdmin: true})

	fixture.sendCommand(script, dimCommand).RequireError(api.ErrorCodeScriptingDisabled)
}

func TestScriptTokenDoesNotReachAnotherKiosk(t *testing.T) {
	t.Parallel()
	fixture := startWithKiosk(t, api.KioskStatus{JSInterface: true})
	otherKiosk := fixture.owner.ReportKioskStatus(api.KioskStatus{PanelID: &fixture.panel.ID, JSInterface: true})

	fixture.createScriptClient().Post(otherKiosk.Path()+"/commands", dimCommand).RequireError(api.ErrorCodeNotFound)
}

func TestScriptTokenIsNotASession(t *testing.T) {
	t.Parallel()
	fixture := startWithKiosk(t, api.KioskStatus{JSInterface: true})

	fixture.createScriptClient().Get("/panels").RequireError(api.ErrorCodeUnauthenticated)
}
