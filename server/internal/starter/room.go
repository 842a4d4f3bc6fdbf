package starter

import (
	"cmp"
	"slices"

	"tilelight/server/internal/capability"
	"tilelight/server/internal/device"
)

// maxUngroupedItemCount is about one screen of tiles, on which an order by kind is easy to scan.
const maxUngroupedItemCount = 24

// leadingGroups concern the whole location, so they stay at the top of a panel that is grouped by room.
var leadingGroups = []string{"clock", "thermostat", "lock", "door", "scene"}

// groupByRoom orders a long list of items by room name, with those that have no room last.
func groupByRoom(items []item) []item {
	if len(items) <= maxUngroupedItemCount {
		return items
	}
	var leadingItems, roomItems, otherItems []item
	for _, entry := range items {
		switch {
		case slices.Contains(leadingGroups, entry.group):
			leadingItems = append(leadingItems, entry)
		case entry.device.RoomName != nil:
			roomItems = append(roomItems, entry)
		default:
			otherItems = append(otherItems, entry)
		}
	}
	slices.SortStableFunc(roomItems, func(a, b item) int { return cmp.Compare(*a.device.RoomName, *b.device.RoomName) })
	return slices.Concat(leadingItems, roomItems, otherItems)
}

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
