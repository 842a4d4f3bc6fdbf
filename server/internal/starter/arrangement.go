package starter

import (
	"cmp"
	"slices"

	"github.com/google/uuid"

	"tilelight/server/api"
	"tilelight/server/internal/database"
	"tilelight/server/internal/grid"
)

const (
	blankColumnCount = 6
	blankTileSizePx  = 160
	// With defaultTileSizePx a 360 px phone shows three columns. A panel of few rows takes the largest size at
	// which a phone still shows two, so that it covers more of a landscape screen.
	defaultTileSizePx = 144
	largeTileSizePx   = 220
	maxLargeRowCount  = 3
)

var (
	dialGroups = []string{"thermostat", "airConditioner"}
	// The first item of each of wideGroups takes two columns, for its date, track title or chart.
	wideGroups = []string{"clock", "speaker", "power"}
	// widenableGroups gain most from a second column, in that order.
	widenableGroups = []string{"temperature", "light", "thermostat", "airConditioner", "humidity", "shade", "lock"}
)

// arrangeItems sizes and positions items without gaps, in columnCount columns unless that is 0.
func arrangeItems(items []item, columnCount int) Layout {
	if len(items) == 0 {
		return Layout{ColumnCount: cmp.Or(columnCount, blankColumnCount), TileSizePx: blankTileSizePx}
	}
	sizes := getPreferredSizes(items)
	tilesByID := map[uuid.UUID]database.Tile{}
	for index, size := range sizes {
		tilesByID[size.ID] = items[index].tile
	}
	columnCount = cmp.Or(columnCount, selectColumnCount(countCells(sizes)))
	positions := fillRectangle(sizes, listWideningOrder(items), columnCount)
	slices.SortFunc(positions, grid.ComparePositions)

	layout := Layout{ColumnCount: columnCount, TileSizePx: defaultTileSizePx}
	if countRows(positions) <= maxLargeRowCount {
		layout.TileSizePx = largeTileSizePx
	}
	for _, position := range positions {
		tile := tilesByID[position.ID]
		tile.ID, tile.X, tile.Y, tile.W, tile.H = position.ID, position.X, position.Y, position.W, position.H
		layout.Tiles = append(layout.Tiles, tile)
	}
	return layout
}

// selectColumnCount keeps the grid in the proportions of a landscape screen.
func selectColumnCount(cellCount int) int {
	switch {
	case cellCount <= 4*3:
		return 4
	case cellCount <= 6*4:
		return 6
	default:
		return 8
	}
}

func getPreferredSizes(items []item) []api.TilePosition {
	sizes := make([]api.TilePosition, len(items))
	for index := range sizes {
		sizes[index] = api.TilePosition{ID: uuid.New(), W: 1, H: 1}
	}
	for _, index := range listFirstIndexes(items, wideGroups) {
		sizes[index].W = 2
	}
	if dialIndexes := listFirstIndexes(items, dialGroups); len(dialIndexes) > 0 {
		sizes[dialIndexes[0]].W, sizes[dialIndexes[0]].H = 2, 2
		// With no third tile to go under it, the clock takes the dial's height.
		if len(items) == 2 {
			sizes[0].H = 2
		}
	}
	return sizes
}

// listWideningOrder returns the indexes of items in the order in which they take a second column: one
// item of each of widenableGroups, then all from the last.
func listWideningOrder(items []item) []int {
	indexes := listFirstIndexes(items, widenableGroups)
	for index := range slices.Backward(items) {
		indexes = append(indexes, index)
	}
	return indexes
}

// listFirstIndexes returns the index of the first item of each of groups that has one.
func listFirstIndexes(items []item, groups []string) []int {
	var indexes []int
	for _, group := range groups {
		if index := slices.IndexFunc(items, func(entry item) bool { return entry.group == group }); index >= 0 {
			indexes = append(indexes, index)
		}
	}
	return indexes
}

// fillRectangle widens one tile at a time until the packed tiles fill their last row. If they never do,
// each tile takes one cell, which leaves only the end of the last row empty.
func fillRectangle(sizes []api.TilePosition, wideningOrder []int, columnCount int) []api.TilePosition {
	positions := packTiles(sizes, columnCount)
	for _, index := range wideningOrder {
		if sizes[index].W == 1 && !isRectangle(positions, columnCount) {
			sizes[index].W = 2
			positions = packTiles(sizes, columnCount)
		}
	}
	if isRectangle(positions, columnCount) {
		return positions
	}
	for index := range sizes {
		sizes[index].W, sizes[index].H = 1, 1
	}
	return packTiles(sizes, columnCount)
}

func packTiles(sizes []api.TilePosition, columnCount int) []api.TilePosition {
	cells := grid.New(columnCount, nil)
	rowCount := countCells(sizes) / columnCount
	positions := make([]api.TilePosition, len(sizes))
	for index, size := range sizes {
		// The dial goes under the clock if there are enough rows.
		if size.H > 1 && rowCount > size.H {
			size.Y = 1
		}
		// A wide tile starts in an even column, so that the panel has no gaps in two columns either.
		for !cells.CanFit(size) {
			if size.X += size.W; size.X >= columnCount {
				size.X, size.Y = 0, size.Y+1
			}
		}
		positions[index] = cells.AddTile(size)
	}
	return positions
}

func isRectangle(positions []api.TilePosition, columnCount int) bool {
	return countCells(positions) == countRows(positions)*columnCount
}

func countRows(positions []api.TilePosition) int {
	rowCount := 0
	for _, position := range positions {
		rowCount = max(rowCount, position.Y+position.H)
	}
	return rowCount
}

func countCells(tiles []api.TilePosition) int {
	cellCount := 0
	for _, tile := range tiles {
		cellCount += tile.W * tile.H
	}
	return cellCount
}
