package panel

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"tilelight/server/api"
	"tilelight/server/internal/access"
	"tilelight/server/internal/apperror"
	"tilelight/server/internal/device"
	"tilelight/server/internal/starter"
)

// ListTemplates previews the panel that each template would create in a location. It stores nothing.
func (s *Service) ListTemplates(ctx context.Context, principal access.Principal, locationID uuid.UUID) (api.PanelPreviewList, error) {
	if err := s.Access.RequireLocationOwner(ctx, principal, locationID); err != nil {
		return api.PanelPreviewList{}, err
	}
	inventory, err := s.loadInventory(ctx, locationID)
	if err != nil {
		return api.PanelPreviewList{}, err
	}
	references := newReferences(inventory.Devices)
	previews := []api.PanelPreview{}
	for _, request := range inventory.ListRequests() {
		layout := inventory.BuildLayout(request)
		if len(layout.Tiles) == 0 {
			continue
		}
		preview := api.PanelPreview{
			Template:   request.Template,
			Name:       request.SuggestName(),
			Columns:    layout.ColumnCount,
			TileSizePx: layout.TileSizePx,
			SpacerPx:   starter.SpacerPx,
			Tiles:      references.toAPITiles(layout.Tiles, s.Clock.Now()),
		}
		if request.Template == api.PanelTemplateRoom {
			preview.RoomName = &request.RoomName
		}
		previews = append(previews, preview)
	}
	return api.PanelPreviewList{Items: previews}, nil
}

// buildStarterLayout returns the initial layout of the panel that creation describes.
func (s *Service) buildStarterLayout(ctx context.Context, creation api.PanelCreate) (starter.Layout, error) {
	request := starter.Request{
		Template:    getOrDefault(creation.Template, api.PanelTemplateBlank),
		RoomName:    getOrDefault(creation.RoomName, ""),
		ColumnCount: getOrDefault(creation.Columns, 0),
	}
	if request.Template == api.PanelTemplateBlank {
		return starter.Inventory{}.BuildLayout(request), nil
	}
	inventory, err := s.loadInventory(ctx, creation.LocationID)
	if err != nil {
		return starter.Layout{}, err
	}
	if request.Template == api.PanelTemplateRoom && !inventory.HasRoom(request.RoomName) {
		return starter.Layout{}, apperror.InvalidField("roomName", "must name a room of location %s", creation.LocationID)
	}
	return inventory.BuildLayout(request), nil
}

func (s *Service) loadInventory(ctx context.Context, locationID uuid.UUID) (starter.Inventory, error) {
	devices, err := device.ListByLocation(ctx, s.DB.Queries, locationID)
	if err != nil {
		return starter.Inventory{}, err
	}
	scenes, err := s.DB.ListPresentScenes(ctx, locationID)
	if err != nil {
		return starter.Inventory{}, fmt.Errorf("list scenes of location %s: %w", locationID, err)
	}
	inventory := starter.Inventory{Devices: devices}
	for _, scene := range scenes {
		inventory.SceneIDs = append(inventory.SceneIDs, scene.ID)
	}
	return inventory, nil
}
