package starter

import (
	"cmp"
	"slices"
	"strconv"

	"tilelight/server/internal/device"
	"tilelight/server/internal/hub"
)

// selectBatteries returns every battery, lowest first. The default label would repeat "battery" on each tile.
func selectBatteries(devices []device.Record) []item {
	items := selectOptions(devices, isBattery)
	for index, entry := range items {
		if *entry.tile.Component == hub.MainComponent {
			items[index].tile.Label = new(AppendSuffix(entry.device.Label, ""))
		}
	}
	slices.SortStableFunc(items, func(a, b item) int { return cmp.Compare(getBatteryPercent(a), getBatteryPercent(b)) })
	return items
}

func getBatteryPercent(entry item) float64 {
	for _, state := range entry.device.LastStatus {
		if state.Component == *entry.tile.Component && state.Attribute == *entry.tile.Attribute {
			percent, _ := strconv.ParseFloat(string(state.Value), 64)
			return percent
		}
	}
	return 0
}
