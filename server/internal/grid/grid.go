// Package grid positions tiles on a panel's grid.
package grid

import (
	"cmp"
	"slices"

	"tilelight/server/api"
	"tilelight/server/internal/apperror"
)

const (
	// MaxTileCount is the limit of tiles per panel.
	MaxTileCount = 200
	maxY         = 999
	maxSpan      = 4
)

// Grid tracks the occupied cells of a panel.
type Grid struct {
	columnCount int
	// rows holds one bit per column. AddTile can start a tile one row past maxY.
	rows [maxY + 1 + maxSpan]uint16
}

// New returns a grid of columnCount columns that tiles occupy.
func New(columnCount int, tiles []api.TilePosition) *Grid {
	grid := &Grid{columnCount: columnCount}
	for _, tile := range tiles {
		grid.occupyCells(tile)
	}
	return grid
}

// CanFit reports whether tile is in bounds and covers only free cells.
func (g *Grid) CanFit(tile api.TilePosition) bool {
	if !g.isInBounds(tile) {
		return false
	}
	for y := tile.Y; y < tile.Y+tile.H; y++ {
		if g.rows[y]&getColumnMask(tile) != 0 {
			return false
		}
	}
	return true
}

// AddTile clamps the width of tile, and occupies the first position that fits it, in reading order from
// its own X and Y.
func (g *Grid) AddTile(tile api.TilePosition) api.TilePosition {
	tile.W = min(tile.W, g.columnCount)
	for !g.CanFit(tile) && tile.Y <= maxY {
		tile.X++
		if tile.X+tile.W > g.columnCount {
			tile.X, tile.Y = 0, tile.Y+1
		}
	}
	g.occupyCells(tile)
	return tile
}

// ValidateLayout returns a tileOutOfBounds or tileOverlap error unless tiles fit in columnCount columns.
func ValidateLayout(tiles []api.TilePosition, columnCount int) error {
	grid := New(columnCount, nil)
	for _, tile := range tiles {
		if !grid.isInBounds(tile) {
			return apperror.New(api.ErrorCodeTileOutOfBounds,
				"tile %s at x=%d, y=%d with w=%d is outside the grid of %d columns", tile.ID, tile.X, tile.Y, tile.W, columnCount)
		}
		if !grid.CanFit(tile) {
			return apperror.New(api.ErrorCodeTileOverlap, "tile %s at x=%d, y=%d overlaps another tile", tile.ID, tile.X, tile.Y)
		}
		grid.occupyCells(tile)
	}
	return nil
}

// FitToColumns returns tiles unchanged if they fit in columnCount columns, and repacked otherwise.
// Earlier gaps are not backfilled, so the reading order is preserved.
func FitToColumns(tiles []api.TilePosition, columnCount int) []api.TilePosition {
	if ValidateLayout(tiles, columnCount) == nil {
		return tiles
	}
	packedTiles := slices.SortedFunc(slices.Values(tiles), ComparePositions)
	grid := New(columnCount, nil)
	var previous api.TilePosition
	for index, tile := range packedTiles {
		tile.X, tile.Y = previous.X, previous.Y
		previous = grid.AddTile(tile)
		packedTiles[index] = previous
	}
	return packedTiles
}

// ComparePositions orders tiles in reading order: by y, then x.
func ComparePositions(a, b api.TilePosition) int {
	return cmp.Or(cmp.Compare(a.Y, b.Y), cmp.Compare(a.X, b.X))
}

func (g *Grid) isInBounds(tile api.TilePosition) bool {
	return tile.X+tile.W <= g.columnCount && tile.Y <= maxY
}

func (g *Grid) occupyCells(tile api.TilePosition) {
	for y := tile.Y; y < tile.Y+tile.H; y++ {
		g.rows[y] |= getColumnMask(tile)
	}
}

func getColumnMask(tile api.TilePosition) uint16 {
	return (1<<tile.W - 1) << tile.X
}
