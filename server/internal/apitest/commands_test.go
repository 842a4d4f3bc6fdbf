package apitest

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tilelight/server/api"
	"tilelight/server/internal/hub"
	"tilelight/server/internal/hub/hubtest"
	"tilelight/server/internal/testserver"
)

// startWithTile starts a server with a panel that has the default tile of source.
func startWithTile(t *testing.T, source hub.Device) (*testserver.Server, *testserver.Panel, api.Tile) {
	t.Helper()
	server, linked := startWithLocation(t, source)
	panel := linked.CreatePanel("Hall")
	return server, panel, panel.AddDeviceTile(source.Label, "")
}

func TestCommandReachesTheTilesComponentWithItsArguments(t *testing.T) {
	t.Parallel()
	dimmer := hubtest.NewDevice("Dimmer", "Switch",
		hubtest.MoveToComponent("relay2", hubtest.NewState("switch", "switch", "off")),
		hubtest.MoveToComponent("relay2", hubtest.NewState("switchLevel", "level", 10)))
	server, panel, tile := startWithTile(t, dimmer)

	panel.Location.Owner.SendCommand(tile, "switchLevel", "setLevel", 40).RequireSuccess()

	expected := hub.Command{DeviceID: dimmer.ID, Component: "relay2", Capability: "switchLevel", Name: "setLevel", Arguments: []any{40.0}}
	assert.Equal(t, []hub.Command{expected}, server.Hub.Commands())
	assert.Equal(t, "Dimmer (Relay 2)", panel.Location.ListCommandLogs()[0].TargetLabel)
}

func TestSetpointOutsideTheDevicesRangeIsRefused(t *testing.T) {
	t.Parallel()
	server, panel, tile := startWithTile(t, hubtest.NewThermostat("Hall"))
	owner := panel.Location.Owner

	owner.SendCommand(tile, "thermostatHeatingSetpoint", "setHeatingSetpoint", 21.5).RequireSuccess()
	response := owner.SendCommand(tile, "thermostatHeatingSetpoint", "setHeatingSetpoint", 75)

	assert.Equal(t, "arguments", *response.RequireError(api.ErrorCodeInvalidRequest).Field)
	assert.Len(t, server.Hub.Commands(), 1)
}

func TestHubErrorFailsTheCommandWithoutARetryOrAReconnect(t *testing.T) {
	t.Parallel()
	expectedCodes := map[error]api.ErrorCode{
		hub.ErrRateLimited: api.ErrorCodeRateLimited,
		hub.ErrRejected:    api.ErrorCodeCommandFailed,
		hub.ErrNotFound:    api.ErrorCodeDeviceUnavailable,
		hub.ErrUnavailable: api.ErrorCodeHubUnavailable,
	}
	server, panel, tile := startWithTile(t, hubtest.NewSwitch("Lamp"))

	for hubErr, expectedCode := range expectedCodes {
		server.Hub.SetError("SendCommand", hubErr)
		panel.Location.Owner.SendCommand(tile, "switch", "on").RequireError(expectedCode)

		entry := panel.Location.ListCommandLogs()[0]
		assert.Equal(t, api.CommandResultFailed, entry.Result)
		assert.Equal(t, expectedCode, *entry.ErrorCode)
	}
	require.NoError(t, server.RunTasks())

	assert.Equal(t, len(expectedCodes), server.Hub.CountCalls("SendCommand"))
	assert.Equal(t, api.ConnectorStateTrial, panel.Location.GetCurrent().ConnectorState)
}

func TestCommandsReportTheStartAndEndOfAnOutageToOpenPanels(t *testing.T) {
	t.Parallel()
	server, panel, tile := startWithTile(t, hubtest.NewSwitch("Lamp"))
	owner := panel.Location.Owner
	stream := owner.OpenStream(panel.ID)

	server.Hub.SetError("SendCommand", hub.ErrUnavailable)
	owner.SendCommand(tile, "switch", "on").RequireError(api.ErrorCodeHubUnavailable)
	assert.False(t, stream.ReadSnapshot().Location.IsHubReachable)

	server.Hub.SetError("SendCommand", nil)
	owner.SendCommand(tile, "switch", "on").RequireSuccess()
	require.NoError(t, server.RunTasks())
	assert.True(t, stream.ReadSnapshot().Location.IsHubReachable)
}

func TestUnconfirmedCommandIsSettledByOneStatusRead(t *testing.T) {
	t.Parallel()
	server, panel, tile := startWithTile(t, hubtest.NewLock("Front door"))
	stream := panel.Location.Owner.OpenStream(panel.ID)

	panel.Location.Owner.SendCommand(tile, "lock", "lock").RequireSuccess()
	panel.Location.SetHubState("Front door", "lock", "lock", "not fully locked")
	require.NoError(t, server.RunTasks())

	assert.JSONEq(t, `"not fully locked"`, string(stream.ReadDeviceState().States[0].Value))
	assert.Equal(t, 1, server.Hub.CountCalls("GetDeviceStates"))
}

func TestStateChangesOnlyWithTheConfirmationAndThenNeedsNoStatusRead(t *testing.T) {
	t.Parallel()
	server, panel, tile := startWithTile(t, hubtest.NewSwitch("Lamp"))

	panel.Location.Owner.SendCommand(tile, "switch", "on").RequireSuccess()
	assert.Equal(t, "off", panel.Location.GetValue("Lamp", "switch"))
	panel.Location.EmitState("Lamp", "switch", "switch", "on")
	require.NoError(t, server.RunTasks())

	assert.Zero(t, server.Hub.CountCalls("GetDeviceStates"))
}

func TestConcurrentCommandsOnTwoInstancesRefreshAnExpiredTokenOnce(t *testing.T) {
	t.Parallel()
	server, panel, tile := startWithTile(t, hubtest.NewSwitch("Lamp"))
	clients := []*testserver.Client{panel.Location.Owner, server.AddInstance().NewClient(panel.Location.Owner.Token)}
	server.Clock.Advance(hubtest.TokenLifetime)

	statusCounts := testserver.SendConcurrently(20, func(index int) *testserver.Response {
		return clients[index%2].SendCommand(tile, "switch", "on")
	})

	assert.Equal(t, map[int]int{http.StatusAccepted: 20}, statusCounts)
	assert.Equal(t, 1, server.Hub.CountCalls("RefreshToken"))
	assert.Len(t, server.Hub.Commands(), 20)
}

func TestReconnectMakesTheSameTileWorkAgain(t *testing.T) {
	t.Parallel()
	server, panel, tile := startWithTile(t, hubtest.NewSwitch("Lamp"))
	linked := panel.Location
	stream := linked.Owner.OpenStream(panel.ID)

	server.Hub.RevokeInstalls(linked.HubLocationID)
	linked.Owner.SendCommand(tile, "switch", "on").RequireError(api.ErrorCodeReconnectNeeded)
	assert.Equal(t, api.ConnectorStateUnauthorized, stream.ReadSnapshot().ConnectorState)

	linked.Reconnect(linked.HubLocationID).RequireSuccess()
	assert.Equal(t, api.ConnectorStateTrial, stream.ReadSnapshot().ConnectorState)
	linked.Owner.SendCommand(tile, "switch", "on").RequireSuccess()
}

func TestCommandRateLimitHoldsUnderConcurrentRequests(t *testing.T) {
	t.Parallel()
	server, panel, tile := startWithTile(t, hubtest.NewSwitch("Lamp"))
	sendCommand := func(int) *testserver.Response { return panel.Location.Owner.SendCommand(tile, "switch", "on") }

	statusCounts := testserver.SendConcurrently(125, sendCommand)
	server.Clock.Advance(time.Minute)

	assert.Equal(t, map[int]int{http.StatusAccepted: 120, http.StatusTooManyRequests: 5}, statusCounts)
	sendCommand(0).RequireSuccess()
}

func TestRemovedDeviceKeepsItsTileAndTakesNoCommands(t *testing.T) {
	t.Parallel()
	server, panel, tile := startWithTile(t, hubtest.NewSwitch("Lamp"))
	linked := panel.Location

	linked.UpdateHub(func(location *hubtest.Location) { location.Devices = []hub.Device{hubtest.NewSwitch("Lamp")} })

	assert.Equal(t, api.DeviceHealthRemoved, panel.GetSnapshot(linked.Owner).Devices[0].Health)
	assert.NotEqual(t, *tile.DeviceID, linked.GetDevice("Lamp").ID)
	linked.Owner.SendCommand(tile, "switch", "on").RequireError(api.ErrorCodeDeviceUnavailable)
	assert.Zero(t, server.Hub.CountCalls("SendCommand"))
}

func TestOpenPanelFollowsARenamedDevice(t *testing.T) {
	t.Parallel()
	_, panel, _ := startWithTile(t, hubtest.NewSwitch("Lamp"))
	stream := panel.Location.Owner.OpenStream(panel.ID)

	panel.Location.UpdateHub(func(location *hubtest.Location) { location.Devices[0].Label = "Desk lamp" })

	assert.Equal(t, "Desk lamp", stream.ReadSnapshot().Devices[0].Label)
}
