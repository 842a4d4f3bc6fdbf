package apitest

import (
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tilelight/server/api"
	"tilelight/server/internal/device"
	"tilelight/server/internal/hub/hubtest"
	"tilelight/server/internal/testserver"
)

func TestCommandLogRecordsWhoDidWhatAndWhen(t *testing.T) {
	t.Parallel()
	_, panel, tile := startWithTile(t, hubtest.NewLight("Lamp"))
	owner := panel.Location.Owner

	owner.SendCommand(tile, "switchLevel", "setLevel", 40).RequireSuccess()

	entries := panel.Location.ListCommandLogs()
	assert.Equal(t, []api.CommandLog{{
		ID: entries[0].ID, UserID: &owner.User.ID, UserName: owner.User.DisplayName, DeviceID: tile.DeviceID, TargetLabel: "Lamp",
		Capability: new("switchLevel"), Command: "setLevel", Arguments: []any{40.0}, Result: api.CommandResultOk, At: testserver.StartTime,
	}}, entries)
}

func TestCommandLogPagesDoNotShiftWhenEntriesAreAdded(t *testing.T) {
	t.Parallel()
	_, panel, tile := startWithTile(t, hubtest.NewLight("Lamp"))
	owner, path := panel.Location.Owner, panel.Location.Path()+"/command-logs?limit=2"
	for level := range 4 {
		owner.SendCommand(tile, "switchLevel", "setLevel", level).RequireSuccess()
	}

	firstPage := testserver.Decode[api.CommandLogPage](owner.Get(path))
	owner.SendCommand(tile, "switch", "off").RequireSuccess()
	lastPage := testserver.Decode[api.CommandLogPage](owner.Get(path + "&cursor=" + *firstPage.NextCursor))

	var levels []any
	for _, entry := range append(firstPage.Items, lastPage.Items...) {
		levels = append(levels, entry.Arguments...)
	}
	assert.Equal(t, []any{3.0, 2.0, 1.0, 0.0}, levels)
	assert.Nil(t, lastPage.NextCursor)
}

func TestMalformedCommandLogCursorIsNamed(t *testing.T) {
	t.Parallel()
	_, linked := startWithLocation(t)

	response := linked.Owner.Get(linked.Path() + "/command-logs?cursor=2")

	assert.Equal(t, "cursor", *response.RequireError(api.ErrorCodeInvalidRequest).Field)
}

func TestOversizedArgumentsAreLeftOutOfTheCommandLog(t *testing.T) {
	t.Parallel()
	_, panel, tile := startWithTile(t, hubtest.NewSwitch("Lamp"))

	panel.Location.Owner.SendCommand(tile, "switch", "on", strings.Repeat("x", 10_000)).RequireError(api.ErrorCodeInvalidRequest)

	assert.Empty(t, panel.Location.ListCommandLogs()[0].Arguments)
}

func TestCommandIsNotSentIfItCannotBeLogged(t *testing.T) {
	t.Parallel()
	server, panel, tile := startWithTile(t, hubtest.NewLock("Front door"))
	_, err := server.DB.Pool.Exec(t.Context(), "DROP TABLE command_logs")
	require.NoError(t, err)

	panel.Location.Owner.SendCommand(tile, "lock", "unlock").RequireError(api.ErrorCodeInternal)

	assert.Empty(t, server.Hub.Commands())
}

func TestCommandLogIsKeptFor90Days(t *testing.T) {
	t.Parallel()
	server, panel, tile := startWithTile(t, hubtest.NewSwitch("Lamp"))
	panel.Location.Owner.SendCommand(tile, "switch", "on").RequireSuccess()
	server.Clock.Advance(time.Hour)
	panel.Location.Owner.SendCommand(tile, "switch", "off").RequireSuccess()

	server.AdvanceAndRunTimer(90*24*time.Hour, device.RetentionTimer)

	assert.Equal(t, []string{"off"}, queryStrings(t, server, "SELECT command FROM command_logs"))
}
