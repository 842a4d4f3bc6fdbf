package starter

import (
	"cmp"
	"encoding/json"
	"flag"
	"slices"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"tilelight/server/api"
	"tilelight/server/internal/capability"
	"tilelight/server/internal/device"
	"tilelight/server/internal/grid"
	"tilelight/server/internal/hub"
	"tilelight/server/internal/hub/hubtest"
)

var (
	lock       = hubtest.NewLock("Front door")
	light      = hubtest.NewLight("Pendant")
	window     = hubtest.NewMultiSensor("Window")
	thermostat = hubtest.NewThermostat("Thermostat")
	fridge     = hubtest.NewDevice("Fridge", "Refrigerator", hubtest.NewState("contactSensor", "contact", "closed"),
		hubtest.MoveToComponent("freezer", hubtest.NewState("temperatureMeasurement", "temperature", -18.0)))
	smokeAlarm = hubtest.NewDevice("Hall alarm", "SmokeDetector",
		hubtest.NewState("smokeDetector", "smoke", "clear"), hubtest.NewState("carbonMonoxideDetector", "carbonMonoxide", "clear"))
)

func buildLayout(t require.TestingT, request Request, sources ...hub.Device) Layout {
	var inventory Inventory
	for _, source := range sources {
		description := capability.DescribeDevice(source, "C")
		record := device.Record{
			Device:  api.Device{ID: uuid.New(), Label: source.Label, Category: source.Category, RoomName: new(cmp.Or(source.RoomID, "Den"))},
			Profile: description.Profile,
		}
		for _, state := range description.States {
			value, err := json.Marshal(state.Value)
			require.NoError(t, err)
			record.LastStatus = append(record.LastStatus,
				api.AttributeState{Component: state.Component, Capability: state.Capability, Attribute: state.Attribute, Value: value})
		}
		inventory.Devices = append(inventory.Devices, record)
	}
	return inventory.BuildLayout(request)
}

// listTileNames returns each tile's label, or else its attribute, or else its kind.
func listTileNames(layout Layout) []string {
	var names []string
	for _, tile := range layout.Tiles {
		names = append(names, *cmp.Or(tile.Label, tile.Attribute, new(string(tile.Kind))))
	}
	return names
}

func TestTemplatesSelectTheirTiles(t *testing.T) {
	for template, expectedNames := range map[api.PanelTemplate][]string{
		api.PanelTemplateBlank:     nil,
		api.PanelTemplateWholeHome: {"clock", "lock", "switch", "contact", "contact", "smoke", "Hall alarm CO", "Freezer"},
		api.PanelTemplateRoom:      {"clock", "lock", "switch", "contact", "contact", "smoke", "Hall alarm CO", "Freezer", "Temperature"},
		api.PanelTemplateSecurity:  {"clock", "lock", "contact", "smoke", "Hall alarm CO"},
		api.PanelTemplateBatteries: {"Front door", "Window"},
	} {
		layout := buildLayout(t, Request{Template: template, RoomName: "Den"}, smokeAlarm, window, fridge, light, lock)

		assert.ElementsMatch(t, expectedNames, listTileNames(layout), template)
	}
}

func TestBatteriesAreOrderedFromLowestToHighest(t *testing.T) {
	layout := buildLayout(t, Request{Template: api.PanelTemplateBatteries}, lock, window)

	assert.Equal(t, []string{"Window", "Front door"}, listTileNames(layout))
}

func TestLargeLocationIsOrderedByRoomAfterItsLocks(t *testing.T) {
	devices := append(slices.Repeat([]hub.Device{light}, maxUngroupedItemCount), hubtest.MoveToRoom("Attic", window), lock)

	layout := buildLayout(t, Request{Template: api.PanelTemplateWholeHome}, devices...)

	assert.Equal(t, []string{"clock", "lock", "contact", "switch"}, listTileNames(layout)[:4])
}

func TestHubsAndDevicesWithNothingToShowAreOmitted(t *testing.T) {
	layout := buildLayout(t, Request{Template: api.PanelTemplateWholeHome},
		hubtest.NewDevice("Hub", "Hub", hubtest.NewState("temperatureMeasurement", "temperature", 40.0)),
		hubtest.NewDevice("Button", "RemoteController", hubtest.NewState("battery", "battery", 90.0)),
		hubtest.NewDevice("Unreported", "Switch", hubtest.NewState("switch", "switch", nil)),
		hubtest.NewDevice("Custom", "Other"),
	)

	assert.Empty(t, layout.Tiles)
}

func TestLocationAboveTheTileLimitKeepsItsSecurityDevices(t *testing.T) {
	layout := buildLayout(t, Request{Template: api.PanelTemplateWholeHome}, append(slices.Repeat([]hub.Device{light}, 299), smokeAlarm)...)

	assert.Len(t, layout.Tiles, grid.MaxTileCount)
	assert.Contains(t, listTileNames(layout), "smoke")
}

func TestAnyLocationGetsALayoutWithoutGaps(t *testing.T) {
	require.NoError(t, flag.Set("rapid.seed", "1"))
	rapid.Check(t, func(t *rapid.T) {
		sources := rapid.SliceOfN(rapid.SampledFrom([]hub.Device{lock, light, window, thermostat, smokeAlarm}), 1, 60).Draw(t, "devices")
		columnCount := rapid.OneOf(rapid.Just(0), rapid.IntRange(2, 12)).Draw(t, "columnCount")

		layout := buildLayout(t, Request{Template: api.PanelTemplateWholeHome, ColumnCount: columnCount}, sources...)

		var positions []api.TilePosition
		for _, tile := range layout.Tiles {
			positions = append(positions, api.TilePosition{X: tile.X, Y: tile.Y, W: tile.W, H: tile.H})
		}
		require.NoError(t, grid.ValidateLayout(positions, layout.ColumnCount))
		firstFree := grid.New(layout.ColumnCount, positions).AddTile(api.TilePosition{W: 1, H: 1})
		require.Equal(t, countCells(positions), firstFree.Y*layout.ColumnCount+firstFree.X, "index of the first free cell")
		if columnCount == 0 {
			require.Zero(t, firstFree.X, "the last row is not full")
		}
	})
}

func TestSuffixNeverMakesANameTooLong(t *testing.T) {
	assert.Equal(t, strings.Repeat("집", 75)+" copy", AppendSuffix(strings.Repeat("집", 80), " copy"))
}
