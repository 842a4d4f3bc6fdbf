package starter

import (
	"cmp"
	"slices"

	"github.com/google/uuid"

	"tilelight/server/api"
	"tilelight/server/internal/capability"
	"tilelight/server/internal/database"
	"tilelight/server/internal/device"
	"tilelight/server/internal/grid"
	"tilelight/server/internal/hub"
)

const maxSceneCount = 4

// displayOrder lists the groups that getGroup returns, from the top of a panel down. Others come last.
var displayOrder = []string{
	"thermostat", "lock", "door", "light", "airConditioner", "fan", "shade", "switch", "speaker", "camera",
	"contact", "smoke", "carbonMonoxide", "water", "valve", "alarm", "motion", "presence",
	"power", "temperature", "humidity",
}

var (
	hazardGroups   = []string{"smoke", "carbonMonoxide", "water"}
	securityGroups = append([]string{"lock", "door", "camera", "contact", "valve", "alarm", "motion", "presence"}, hazardGroups...)
	// An appliance's door is not a way into the building.
	applianceCategories = []string{"Refrigerator", "KimchiRefrigerator", "Oven", "Range", "Microwave", "Dishwasher", "Washer", "Dryer"}
)

// item is a selected tile that has no position or size yet.
type item struct {
	tile  database.Tile
	group string
	// device is zero for a clock and a scene.
	device device.Record
}

// getGroup returns the control type of a control, and the attribute of any other option.
func getGroup(option capability.Option) string {
	if option.IsControl() {
		return string(option.ControlType)
	}
	return option.Attribute
}

func getRank(entry item) int {
	if rank := slices.Index(displayOrder, entry.group); rank >= 0 {
		return rank
	}
	return len(displayOrder)
}

// selectOptions returns an item, in display order, for each option of devices that isSelected accepts.
func selectOptions(devices []device.Record, isSelected func(device.Record, capability.Option) bool) []item {
	var items []item
	for _, record := range devices {
		for _, option := range record.Profile.Options {
			if record.Category == "Hub" || !hasReportedValue(record, option) || !isSelected(record, option) {
				continue
			}
			items = append(items, item{group: getGroup(option), device: record, tile: database.Tile{
				Kind: api.TileKindDevice, DeviceID: &record.ID, Label: getLabel(record, option),
				Component: &option.Component, Capability: &option.Capability, Attribute: &option.Attribute,
			}})
		}
	}
	slices.SortStableFunc(items, func(a, b item) int { return cmp.Compare(getRank(a), getRank(b)) })
	return items
}

func listSceneItems(sceneIDs []uuid.UUID) []item {
	var items []item
	for _, sceneID := range sceneIDs[:min(len(sceneIDs), maxSceneCount)] {
		items = append(items, item{group: "scene", tile: database.Tile{Kind: api.TileKindScene, SceneID: &sceneID}})
	}
	return items
}

func prependClock(items []item) []item {
	if len(items) == 0 {
		return nil
	}
	return slices.Insert(items, 0, item{group: "clock", tile: database.Tile{Kind: api.TileKindClock}})
}

// limitItemCount removes items from the end until a panel can hold them, security items last.
func limitItemCount(items []item) []item {
	for index := len(items) - 1; index > 0 && len(items) > grid.MaxTileCount; index-- {
		if !slices.Contains(securityGroups, items[index].group) {
			items = slices.Delete(items, index, index+1)
		}
	}
	return items[:min(len(items), grid.MaxTileCount)]
}

// isEssential reports whether option is a purpose of its device, unlike a door sensor's temperature or battery.
func isEssential(record device.Record, option capability.Option) bool {
	defaultOption := record.Profile.Options[0]
	switch group := getGroup(option); {
	case isDefaultOption(record, option):
		return !isBattery(record, option)
	case option.IsControl():
		return defaultOption.IsControl() && !isAppliance(record)
	case group == "temperature":
		return record.Category == "Refrigerator" && option.Component != hub.MainComponent
	case group == "humidity":
		return defaultOption.Attribute == "temperature"
	default:
		return slices.Contains(hazardGroups, group)
	}
}

func isSecurityOption(record device.Record, option capability.Option) bool {
	// A door opener's contact sensor repeats the state of its door.
	isRedundant := option.Attribute == "contact" && record.Profile.Options[0].ControlType == api.ControlTypeDoor
	return slices.Contains(securityGroups, getGroup(option)) && !isAppliance(record) && !isRedundant
}

func isBattery(_ device.Record, option capability.Option) bool {
	return option.Attribute == "battery"
}

func isAppliance(record device.Record) bool {
	return slices.Contains(applianceCategories, record.Category)
}

func isDefaultOption(record device.Record, option capability.Option) bool {
	return option.Anchor() == record.Profile.Options[0].Anchor()
}

func hasReportedValue(record device.Record, option capability.Option) bool {
	return slices.ContainsFunc(record.LastStatus, func(state api.AttributeState) bool {
		key := capability.AttributeKey{Component: state.Component, Capability: state.Capability, Attribute: state.Attribute}
		return string(state.Value) != "null" && slices.Contains(option.Attributes, key)
	})
}
