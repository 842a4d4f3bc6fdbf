package panel

import (
	"cmp"
	"context"

	"github.com/google/uuid"

	"tilelight/server/api"
	"tilelight/server/internal/apperror"
	"tilelight/server/internal/capability"
	"tilelight/server/internal/database"
	"tilelight/server/internal/device"
)

// target is what a tile shows or operates. It is zero for a spacer and a clock.
type target struct {
	// id identifies a device, a scene, a media source or a panel.
	id     uuid.UUID
	anchor capability.AttributeKey
}

func getTarget(tile database.Tile) target {
	return target{
		id:     getOrDefault(cmp.Or(tile.DeviceID, tile.SceneID, tile.MediaID, tile.TargetPanelID), uuid.Nil),
		anchor: toAttributeKey(tile.Component, tile.Capability, tile.Attribute),
	}
}

func toAttributeKey(component, capabilityID, attribute *string) capability.AttributeKey {
	return capability.AttributeKey{
		Component: getOrDefault(component, ""), Capability: getOrDefault(capabilityID, ""), Attribute: getOrDefault(attribute, ""),
	}
}

// applyTarget points tile at the target that update names, if any. A device or a scene must belong to
// the panel's location, and a media source or a linked panel to its owner.
func (e *edit) applyTarget(ctx context.Context, tile *database.Tile, update api.TileUpdate) error {
	if err := checkTargetFields(*tile, update); err != nil {
		return err
	}
	if update.DeviceID != nil || cmp.Or(update.Component, update.Capability, update.Attribute) != nil {
		return e.applyDeviceTarget(ctx, tile, update)
	}
	if cmp.Or(update.SceneID, update.MediaID, update.TargetPanelID) == nil {
		return nil
	}
	tile.SceneID, tile.MediaID, tile.TargetPanelID = update.SceneID, update.MediaID, update.TargetPanelID
	isUsable, err := e.queries.IsTileTargetUsable(ctx, database.IsTileTargetUsableParams{
		OwnerID: e.panel.OwnerID, LocationID: e.panel.LocationID,
		SceneID: tile.SceneID, MediaID: tile.MediaID, TargetPanelID: tile.TargetPanelID,
	})
	if err == nil && !isUsable {
		return apperror.NotFound(string(tile.Kind) + " tile's target")
	}
	return err
}

// checkTargetFields refuses a field that belongs to another kind of tile, and a new tile without a target.
func checkTargetFields(tile database.Tile, update api.TileUpdate) error {
	isNew := tile.ID == uuid.Nil
	fields := []struct {
		name              string
		kind              api.TileKind
		isSet, isRequired bool
	}{
		{"deviceId", api.TileKindDevice, update.DeviceID != nil, isNew},
		{"component", api.TileKindDevice, update.Component != nil, false},
		{"capability", api.TileKindDevice, update.Capability != nil, false},
		{"attribute", api.TileKindDevice, update.Attribute != nil, false},
		{"sceneId", api.TileKindScene, update.SceneID != nil, isNew},
		{"mediaId", api.TileKindMedia, update.MediaID != nil, isNew},
		{"targetPanelId", api.TileKindPanelLink, update.TargetPanelID != nil, isNew},
	}
	for _, field := range fields {
		if field.isSet && field.kind != tile.Kind {
			return apperror.InvalidField(field.name, "does not apply to a %s tile", tile.Kind)
		}
		if !field.isSet && field.isRequired && field.kind == tile.Kind {
			return apperror.InvalidField(field.name, "is required for a %s tile", tile.Kind)
		}
	}
	return nil
}

func (e *edit) applyDeviceTarget(ctx context.Context, tile *database.Tile, update api.TileUpdate) error {
	tile.DeviceID = cmp.Or(update.DeviceID, tile.DeviceID)
	records, err := device.ListByID(ctx, e.queries, []uuid.UUID{*tile.DeviceID})
	if err != nil {
		return err
	}
	if len(records) == 0 || records[0].LocationID != e.panel.LocationID {
		return apperror.NotFound("device").WithField("deviceId")
	}

	// The first selector keeps what the update omits, so a battery tile stays one on a replacement device.
	selectors := []capability.AttributeKey{
		toAttributeKey(
			cmp.Or(update.Component, tile.Component), cmp.Or(update.Capability, tile.Capability), cmp.Or(update.Attribute, tile.Attribute),
		),
		toAttributeKey(update.Component, update.Capability, update.Attribute),
	}
	for _, selector := range selectors {
		if option, isFound := records[0].Profile.FindOption(selector); isFound {
			tile.Component, tile.Capability, tile.Attribute = &option.Component, &option.Capability, &option.Attribute
			return nil
		}
	}
	return apperror.InvalidField("attribute", "device %s has no such component, capability and attribute", *tile.DeviceID)
}
