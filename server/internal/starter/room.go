package starter

import (
	"slices"

	"tilelight/server/internal/capability"
	"tilelight/server/internal/device"
)

// selectRoom returns the essential tiles of a room, with its temperature and humidity.
func selectRoom(devices []device.Record, roomName string) []item {
	devices = slices.DeleteFunc(slices.Clone(devices), func(record device.Record) bool { return !isInRoom(record, roomName) })
	items := selectOptions(devices, func(record device.Record, option capability.Option) bool {
		return isEssential(record, option) && !isRoomReading(record, option, "temperature") && !isRoomReading(record, option, "humidity")
	})
	// A dial shows the temperature itself.
	if len(listFirstIndexes(items, dialGroups)) == 0 {
		items = append(items, selectRoomReadings(devices, "temperature", "Temperature")...)
	}
	return append(items, selectRoomReadings(devices, "humidity", "Humidity")...)
}

// selectRoomReadings returns the dedicated sensors of attribute, or else one other device that reports
// it. A single reading gets label.
func selectRoomReadings(devices []device.Record, attribute, label string) []item {
	items := selectOptions(devices, func(record device.Record, option capability.Option) bool {
		return isRoomReading(record, option, attribute) && isEssential(record, option)
	})
	if len(items) == 0 {
		items = selectOptions(devices, func(record device.Record, option capability.Option) bool {
			return isRoomReading(record, option, attribute)
		})
		items = items[:min(len(items), 1)]
	}
	if len(items) == 1 {
		items[0].tile.Label = &label
	}
	return items
}

func isRoomReading(record device.Record, option capability.Option, attribute string) bool {
	return option.Attribute == attribute && !isAppliance(record)
}
