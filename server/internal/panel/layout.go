package panel

import (
	"context"
	"encoding/json"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"tilelight/server/api"
	"tilelight/server/internal/access"
	"tilelight/server/internal/apperror"
	"tilelight/server/internal/database"
	"tilelight/server/internal/grid"
)

// UpdateLayout moves and resizes several tiles, and sets the column count, in one transaction.
func (s *Service) UpdateLayout(ctx context.Context, principal access.Principal, panelID uuid.UUID, update api.LayoutUpdate) (api.Panel, error) {
	return s.editPanel(ctx, principal, panelID, func(e *edit) error {
		if err := e.applyLayout(ctx, update); err != nil {
			return err
		}
		return e.saveSettings(ctx)
	})
}

// applyLayout stores the positions in update. If it has none, the tiles are repacked to fit its columns.
func (e *edit) applyLayout(ctx context.Context, update api.LayoutUpdate) error {
	positions, err := e.listPositions(ctx)
	if err != nil {
		return err
	}
	e.panel.ColumnCount = getOrDefault(update.Columns, e.panel.ColumnCount)
	if len(update.Tiles) == 0 {
		positions = grid.FitToColumns(positions, e.panel.ColumnCount)
	}
	for requestIndex, requested := range update.Tiles {
		index := slices.IndexFunc(positions, func(position api.TilePosition) bool { return position.ID == requested.ID })
		if index < 0 {
			return apperror.NotFound("tile").WithField(fmt.Sprintf("tiles.%d.id", requestIndex))
		}
		positions[index] = requested
	}
	if err := grid.ValidateLayout(positions, e.panel.ColumnCount); err != nil {
		return err
	}
	encodedPositions, err := json.Marshal(positions)
	if err != nil {
		return fmt.Errorf("encode tile positions: %w", err)
	}
	return e.queries.UpdateTilePositions(ctx, database.UpdateTilePositionsParams{PanelID: e.panel.ID, Positions: encodedPositions})
}

// placement says how a tile gets its position.
type placement int

const (
	// exactPlacement requires the tile's own position to be free.
	exactPlacement placement = iota
	// preferredPlacement keeps the tile's own position if it is free, and is otherwise automatic.
	preferredPlacement
	// automaticPlacement takes the first free position.
	automaticPlacement
)

// positionTile fits tile, which may be new, among the panel's other tiles.
func (e *edit) positionTile(ctx context.Context, tile *database.Tile, mode placement) error {
	others, err := e.listPositions(ctx)
	if err != nil {
		return err
	}
	others = slices.DeleteFunc(others, func(position api.TilePosition) bool { return position.ID == tile.ID })
	if len(others) >= grid.MaxTileCount {
		return apperror.LimitExceeded(api.ErrorCodeTileLimit, grid.MaxTileCount, "tiles per panel")
	}
	position := getPosition(*tile)
	cells := grid.New(e.panel.ColumnCount, others)
	if mode == automaticPlacement || (mode == preferredPlacement && !cells.CanFit(position)) {
		position = cells.AddTile(api.TilePosition{ID: tile.ID, W: tile.W, H: tile.H})
		tile.X, tile.Y, tile.W = position.X, position.Y, position.W
	}
	return grid.ValidateLayout(append(others, position), e.panel.ColumnCount)
}

func (e *edit) listPositions(ctx context.Context) ([]api.TilePosition, error) {
	tiles, err := e.queries.ListTiles(ctx, e.panel.ID)
	positions := make([]api.TilePosition, len(tiles))
	for index, tile := range tiles {
		positions[index] = getPosition(tile)
	}
	return positions, err
}

func getPosition(tile database.Tile) api.TilePosition {
	return api.TilePosition{ID: tile.ID, X: tile.X, Y: tile.Y, W: tile.W, H: tile.H}
}
