// Package starter builds the tiles of a starter panel from a location's devices.
package starter

import (
	"slices"
	"strings"

	"github.com/google/uuid"

	"tilelight/server/api"
	"tilelight/server/internal/database"
	"tilelight/server/internal/device"
)

// SpacerPx is the default gap between tiles.
const SpacerPx = 10

var namesByTemplate = map[api.PanelTemplate]string{
	api.PanelTemplateWholeHome: "Home",
	api.PanelTemplateSecurity:  "Security",
	api.PanelTemplateBatteries: "Batteries",
}

// Inventory is what a location has to show.
type Inventory struct {
	// Devices is ordered by label.
	Devices  []device.Record
	SceneIDs []uuid.UUID
}

// Request selects a starter panel.
type Request struct {
	Template api.PanelTemplate
	// RoomName applies to the room template only.
	RoomName string
	// ColumnCount is 0 for the count that suits the number of tiles.
	ColumnCount int
}

// Layout is a starter panel's grid. Its tiles are in reading order and belong to no panel yet.
type Layout struct {
	ColumnCount int
	TileSizePx  int
	Tiles       []database.Tile
}

// SuggestName returns a name for the requested panel.
func (r Request) SuggestName() string {
	if r.Template == api.PanelTemplateRoom {
		return AppendSuffix(r.RoomName, "")
	}
	return namesByTemplate[r.Template]
}

// ListRequests returns a request for each template other than blank, and one per room for the room template.
func (i Inventory) ListRequests() []Request {
	requests := []Request{{Template: api.PanelTemplateWholeHome}}
	for _, roomName := range i.listRoomNames() {
		requests = append(requests, Request{Template: api.PanelTemplateRoom, RoomName: roomName})
	}
	return append(requests, Request{Template: api.PanelTemplateSecurity}, Request{Template: api.PanelTemplateBatteries})
}

// HasRoom reports whether any device is in roomName.
func (i Inventory) HasRoom(roomName string) bool {
	return slices.ContainsFunc(i.Devices, func(record device.Record) bool { return isInRoom(record, roomName) })
}

// BuildLayout returns the requested panel. It has no tiles if the template selects no device.
func (i Inventory) BuildLayout(request Request) Layout {
	var items []item
	switch request.Template {
	case api.PanelTemplateWholeHome:
		items = prependClock(slices.Concat(selectOptions(i.Devices, isEssential), listSceneItems(i.SceneIDs)))
		items = groupByRoom(limitItemCount(items))
	case api.PanelTemplateRoom:
		items = prependClock(selectRoom(i.Devices, request.RoomName))
	case api.PanelTemplateSecurity:
		items = prependClock(selectOptions(i.Devices, isSecurityOption))
	case api.PanelTemplateBatteries:
		items = selectBatteries(i.Devices)
	}
	return arrangeItems(limitItemCount(items), request.ColumnCount)
}

func (i Inventory) listRoomNames() []string {
	var roomNames []string
	for _, record := range i.Devices {
		if record.RoomName != nil {
			roomNames = append(roomNames, *record.RoomName)
		}
	}
	slices.Sort(roomNames)
	return slices.Compact(roomNames)
}

func isInRoom(record device.Record, roomName string) bool {
	return record.RoomName != nil && strings.EqualFold(strings.TrimSpace(*record.RoomName), strings.TrimSpace(roomName))
}
