package grid

import (
	"flag"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"tilelight/server/api"
	"tilelight/server/internal/apperror"
)

var (
	columnCounts = rapid.IntRange(2, 12)
	positions    = rapid.Custom(func(t *rapid.T) api.TilePosition {
		return api.TilePosition{
			ID: uuid.New(),
			X:  rapid.IntRange(0, 11).Draw(t, "x"),
			Y:  rapid.IntRange(0, 12).Draw(t, "y"),
			W:  rapid.IntRange(1, 4).Draw(t, "w"),
			H:  rapid.IntRange(1, 4).Draw(t, "h"),
		}
	})
)

// isValidLayout compares every pair of tiles, independently of Grid.
func isValidLayout(tiles []api.TilePosition, columnCount int) bool {
	for index, a := range tiles {
		isOverlapping := slices.ContainsFunc(tiles[:index], func(b api.TilePosition) bool {
			return a.X < b.X+b.W && b.X < a.X+a.W && a.Y < b.Y+b.H && b.Y < a.Y+a.H
		})
		if isOverlapping || a.X+a.W > columnCount {
			return false
		}
	}
	return true
}

func listIDsInReadingOrder(tiles []api.TilePosition) []uuid.UUID {
	var ids []uuid.UUID
	for _, tile := range slices.SortedFunc(slices.Values(tiles), ComparePositions) {
		ids = append(ids, tile.ID)
	}
	return ids
}

func TestAnySequenceOfEditsKeepsEveryTileInBoundsWithoutOverlap(t *testing.T) {
	require.NoError(t, flag.Set("rapid.seed", "1"))
	rapid.Check(t, func(t *rapid.T) {
		columnCount := columnCounts.Draw(t, "columnCount")
		var tiles []api.TilePosition
		t.Repeat(map[string]func(*rapid.T){
			"add": func(t *rapid.T) {
				tiles = append(tiles, New(columnCount, tiles).AddTile(positions.Draw(t, "tile")))
			},
			"move and resize": func(t *rapid.T) {
				if len(tiles) == 0 {
					t.Skip("there is no tile to move")
				}
				edited := slices.Clone(tiles)
				edited[rapid.IntRange(0, len(tiles)-1).Draw(t, "index")] = positions.Draw(t, "position")
				isAccepted := ValidateLayout(edited, columnCount) == nil
				require.Equal(t, isValidLayout(edited, columnCount), isAccepted)
				if isAccepted {
					tiles = edited
				}
			},
			"change columns": func(t *rapid.T) {
				expectedIDs := listIDsInReadingOrder(tiles)
				columnCount = columnCounts.Draw(t, "columnCount")
				tiles = FitToColumns(tiles, columnCount)
				require.Equal(t, expectedIDs, listIDsInReadingOrder(tiles))
			},
			"": func(t *rapid.T) { require.True(t, isValidLayout(tiles, columnCount)) },
		})
	})
}

func TestLayoutThatFitsIsNotRepacked(t *testing.T) {
	tiles := []api.TilePosition{{X: 2, Y: 5, W: 2, H: 1}}

	assert.Equal(t, tiles, FitToColumns(tiles, 4))
}

func TestLargestPanelFitsInTwoColumns(t *testing.T) {
	cells := New(12, nil)
	tiles := make([]api.TilePosition, MaxTileCount)
	for index := range tiles {
		tiles[index] = cells.AddTile(api.TilePosition{W: 4, H: 4})
	}

	assert.NoError(t, ValidateLayout(FitToColumns(tiles, 2), 2))
}

func TestTileBelowTheLastRowIsOutOfBounds(t *testing.T) {
	tiles := []api.TilePosition{{Y: maxY, W: 2, H: 1}}

	tiles = append(tiles, New(2, tiles).AddTile(tiles[0]))

	assert.Equal(t, api.ErrorCodeTileOutOfBounds, apperror.GetCode(ValidateLayout(tiles, 2)))
}
