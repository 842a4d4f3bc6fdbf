package panel

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"tilelight/server/api"
	"tilelight/server/internal/capability"
	"tilelight/server/internal/database"
	"tilelight/server/internal/device"
)

// references holds the devices and the linked panels that a set of tiles refers to.
type references struct {
	devices            []device.Record
	profilesByDeviceID map[uuid.UUID]capability.Profile
	namesByPanelID     map[uuid.UUID]string
}

func newReferences(devices []device.Record) references {
	profiles := make(map[uuid.UUID]capability.Profile, len(devices))
	for _, record := range devices {
		profiles[record.ID] = record.Profile
	}
	return references{devices: devices, profilesByDeviceID: profiles, namesByPanelID: map[uuid.UUID]string{}}
}

// loadReferences reads the devices of tiles, and the names of linkedPanelIDs: the link targets that
// the caller can open.
func loadReferences(ctx context.Context, queries *database.Queries, tiles []database.Tile, linkedPanelIDs []uuid.UUID) (references, error) {
	var deviceIDs []uuid.UUID
	for _, tile := range tiles {
		if tile.DeviceID != nil {
			deviceIDs = append(deviceIDs, *tile.DeviceID)
		}
	}
	devices, err := device.ListByID(ctx, queries, deviceIDs)
	result := newReferences(devices)
	if err != nil || len(linkedPanelIDs) == 0 {
		return result, err
	}
	linkedPanels, err := queries.ListPanelNames(ctx, linkedPanelIDs)
	if err != nil {
		return result, fmt.Errorf("list linked panels: %w", err)
	}
	for _, linkedPanel := range linkedPanels {
		result.namesByPanelID[linkedPanel.ID] = linkedPanel.Name
	}
	return result, nil
}

// findOption returns the option of a device tile. If the device no longer has it, the tile shows the
// device's health.
func (r references) findOption(tile database.Tile) capability.Option {
	tileTarget := getTarget(tile)
	if option, isFound := r.profilesByDeviceID[tileTarget.id].FindOption(tileTarget.anchor); isFound {
		return option
	}
	return capability.HealthOption()
}

func (r references) toAPITiles(tiles []database.Tile, now time.Time) []api.Tile {
	items := make([]api.Tile, len(tiles))
	for index, tile := range tiles {
		items[index] = r.toAPITile(tile, now)
	}
	return items
}

func (r references) toAPITile(row database.Tile, now time.Time) api.Tile {
	tile := api.Tile{
		ID:            row.ID,
		PanelID:       row.PanelID,
		Kind:          row.Kind,
		DeviceID:      row.DeviceID,
		MediaID:       row.MediaID,
		SceneID:       row.SceneID,
		X:             row.X,
		Y:             row.Y,
		W:             row.W,
		H:             row.H,
		IconID:        row.IconID,
		Label:         row.Label,
		ColorOverride: row.ColorOverride,
		PINLength:     row.PINLength,
	}
	if row.Kind == api.TileKindDevice {
		option := r.findOption(row)
		tile.Component, tile.Capability, tile.Attribute = &option.Component, &option.Capability, &option.Attribute
		tile.ControlType, tile.Commands = &option.ControlType, option.Commands
	}
	if row.TargetPanelID != nil {
		if name, canOpen := r.namesByPanelID[*row.TargetPanelID]; canOpen {
			tile.TargetPanelID, tile.TargetPanelName = row.TargetPanelID, &name
		}
	}
	if isLockedOut(row, now) {
		tile.PINLockedUntil = row.PINLockedUntil
	}
	return tile
}
