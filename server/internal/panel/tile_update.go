package panel

import (
	"context"

	"github.com/google/uuid"

	"tilelight/server/api"
	"tilelight/server/internal/access"
	"tilelight/server/internal/apperror"
	"tilelight/server/internal/database"
)

// UpdateTile changes a tile.
func (s *Service) UpdateTile(ctx context.Context, principal access.Principal, tileID uuid.UUID, update api.TileUpdate) (api.Tile, error) {
	change, err := s.prepareChange(update)
	if err != nil {
		return api.Tile{}, err
	}
	return s.editStoredTile(ctx, principal, tileID, func(e *edit, tile *database.Tile) error {
		if tile.RemovedAt != nil {
			return apperror.NotFound("tile")
		}
		if err := e.applyChange(ctx, tile, change); err != nil {
			return err
		}
		return e.positionTile(ctx, tile, exactPlacement)
	})
}

// DeleteTile removes a tile, which can be restored within restoreWindow. It is idempotent.
func (s *Service) DeleteTile(ctx context.Context, principal access.Principal, tileID uuid.UUID) error {
	_, err := s.editStoredTile(ctx, principal, tileID, func(e *edit, tile *database.Tile) error {
		if tile.RemovedAt != nil {
			return nil
		}
		tile.RemovedAt = &e.now
		return e.requirePINAuthority(ctx, *tile)
	})
	return err
}

// RestoreTile undoes a removal. The tile keeps its PIN and its lockout. It is idempotent.
func (s *Service) RestoreTile(ctx context.Context, principal access.Principal, tileID uuid.UUID) (api.Tile, error) {
	return s.editStoredTile(ctx, principal, tileID, func(e *edit, tile *database.Tile) error {
		if tile.RemovedAt == nil {
			return nil
		}
		if e.now.Sub(*tile.RemovedAt) >= restoreWindow {
			return apperror.NotFound("tile")
		}
		protection, err := e.loadProtection(ctx, []database.Tile{*tile})
		if err != nil {
			return err
		}
		protection.fillMissingPIN(tile)
		tile.RemovedAt = nil
		return e.positionTile(ctx, tile, preferredPlacement)
	})
}

// editStoredTile calls apply on the locked row of tileID, which may be a removed tile, and stores the result.
func (s *Service) editStoredTile(
	ctx context.Context, principal access.Principal, tileID uuid.UUID, apply func(*edit, *database.Tile) error,
) (api.Tile, error) {
	stored, err := s.DB.GetTile(ctx, tileID)
	if err != nil {
		return api.Tile{}, mapNoRows(err, "tile")
	}
	return s.editTile(ctx, principal, stored.PanelID, func(e *edit) (database.Tile, error) {
		previous, err := e.queries.LockTile(ctx, tileID)
		if err != nil {
			return previous, mapNoRows(err, "tile")
		}
		tile := previous
		if err := apply(e, &tile); err != nil {
			return tile, err
		}
		// A grant proves knowledge of the previous PIN only.
		if !hasSamePIN(tile, previous) {
			if err := e.queries.DeletePINGrants(ctx, tileID); err != nil {
				return tile, err
			}
		}
		return tile, e.queries.UpdateTile(ctx, database.UpdateTileParams(tile))
	})
}

// editTile is editPanel for a write of one tile, which it returns as the owner sees it.
func (s *Service) editTile(
	ctx context.Context, principal access.Principal, panelID uuid.UUID, write func(*edit) (database.Tile, error),
) (api.Tile, error) {
	var result api.Tile
	_, err := s.editPanel(ctx, principal, panelID, func(e *edit) error {
		tile, err := write(e)
		if err != nil {
			return err
		}
		var linkedPanelIDs []uuid.UUID
		if tile.TargetPanelID != nil {
			linkedPanelIDs = append(linkedPanelIDs, *tile.TargetPanelID)
		}
		references, err := loadReferences(ctx, e.queries, []database.Tile{tile}, linkedPanelIDs)
		result = references.toAPITile(tile, e.now)
		return err
	})
	return result, err
}
