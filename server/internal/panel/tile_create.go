package panel

import (
	"context"

	"github.com/google/uuid"

	"tilelight/server/api"
	"tilelight/server/internal/access"
	"tilelight/server/internal/apperror"
	"tilelight/server/internal/database"
)

// CreateTile adds a tile to a panel. If the panel already has the request's id, it returns that tile.
func (s *Service) CreateTile(ctx context.Context, principal access.Principal, request api.TileCreate) (api.Tile, error) {
	mode, err := getRequestedPlacement(request)
	if err != nil {
		return api.Tile{}, err
	}
	change, err := s.prepareChange(toTileUpdate(request))
	if err != nil {
		return api.Tile{}, err
	}
	change.isCreation = true
	tileID := api.ResolveID(request.ID)
	return s.editTile(ctx, principal, request.PanelID, func(e *edit) (database.Tile, error) {
		existing, err := e.queries.GetTile(ctx, tileID)
		if err == nil && (existing.PanelID != e.panel.ID || existing.RemovedAt != nil) {
			return existing, apperror.IDConflict(tileID)
		}
		if !database.IsNoRows(err) {
			return existing, err
		}

		tile, err := e.getInitialTile(ctx, request)
		if err != nil {
			return tile, err
		}
		if err := e.applyChange(ctx, &tile, change); err != nil {
			return tile, err
		}
		tile.ID, tile.PanelID = tileID, e.panel.ID
		if err := e.positionTile(ctx, &tile, mode); err != nil {
			return tile, err
		}
		_, err = e.queries.CreateTiles(ctx, []database.CreateTilesParams{database.CreateTilesParams(tile)})
		return tile, err
	})
}

// getInitialTile returns the tile to which a create request's fields apply: its source tile, or an empty one.
func (e *edit) getInitialTile(ctx context.Context, request api.TileCreate) (database.Tile, error) {
	if request.SourceTileID != nil {
		return e.getSourceTile(ctx, *request.SourceTileID, request.Kind)
	}
	if request.Kind == nil {
		return database.Tile{}, apperror.InvalidField("kind", "kind or sourceTileId is required")
	}
	return database.Tile{Kind: *request.Kind, W: 1, H: 1}, nil
}

func (e *edit) getSourceTile(ctx context.Context, sourceID uuid.UUID, requestedKind *api.TileKind) (database.Tile, error) {
	source, err := e.queries.GetLocationTile(ctx, database.GetLocationTileParams{ID: sourceID, LocationID: e.panel.LocationID})
	if err != nil {
		return source, mapNoRows(err, "source tile")
	}
	if getOrDefault(requestedKind, source.Kind) != source.Kind {
		return source, apperror.InvalidField("kind", "must equal the source tile's kind, %s", source.Kind)
	}
	return source, nil
}

func getRequestedPlacement(request api.TileCreate) (placement, error) {
	switch {
	case request.X == nil && request.Y == nil:
		return automaticPlacement, nil
	case request.X == nil:
		return 0, apperror.InvalidField("x", "is required with y")
	case request.Y == nil:
		return 0, apperror.InvalidField("y", "is required with x")
	default:
		return exactPlacement, nil
	}
}

func toTileUpdate(request api.TileCreate) api.TileUpdate {
	return api.TileUpdate{
		DeviceID:      request.DeviceID,
		Component:     request.Component,
		Capability:    request.Capability,
		Attribute:     request.Attribute,
		MediaID:       request.MediaID,
		SceneID:       request.SceneID,
		TargetPanelID: request.TargetPanelID,
		X:             request.X,
		Y:             request.Y,
		W:             request.W,
		H:             request.H,
		IconID:        request.IconID,
		Label:         toNullable(request.Label),
		ColorOverride: toNullable(request.ColorOverride),
		PIN:           toNullable(request.PIN),
	}
}
