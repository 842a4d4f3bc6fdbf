package starter

import (
	"cmp"
	"math"
	"slices"

	"github.com/google/uuid"

	"tilelight/server/api"
	"tilelight/server/internal/database"
	"tilelight/server/internal/grid"
)

// preset is a grid that fills a 1280 x 800 tablet.
type preset struct{ maxCellCount, columnCount, tileSizePx int }

var (
	presets     = []preset{{12, 4, 220}, {24, 6, 160}, {math.MaxInt, 8, 135}}
	blankPreset = presets[1]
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
		return Layout{ColumnCount: cmp.Or(columnCount, blankPreset.columnCount), TileSizePx: blankPreset.tileSizePx}
	}
	sizes := getPreferredSizes(items)
	cellCount := countCells(sizes)
	selected := presets[slices.IndexFunc(presets, func(candidate preset) bool { return cellCount <= candidate.maxCellCount })]
	layout := Layout{ColumnCount: cmp.Or(columnCount, selected.columnCount), TileSizePx: selected.tileSizePx}

	tilesByID := map[uuid.UUID]database.Tile{}
	for index, size := range sizes {
		tilesByID[size.ID] = items[index].tile
	}
	positions := fillRectangle(sizes, listWideningOrder(items), layout.ColumnCount)
	slices.SortFunc(positions, grid.ComparePositions)
	for _, position := range positions {
		tile := tilesByID[position.ID]
		tile.ID, tile.X, tile.Y, tile.W, tile.H = position.ID, position.X, position.Y, position.W, position.H
		layout.Tiles = append(layout.Tiles, tile)
	}
	return layout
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

// listWideningOrder returns the indexes of items in the order in which they take a second column. It
// starts with one item per group, because adjacent wide tiles leave gaps when a phone reflows them.
func listWideningOrder(items []item) []int {
	indexes := listFirstIndexes(items, widenableGroups)
	for index := range items {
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
		positions[index] = cells.AddTile(size)
	}
	return positions
}

func isRectangle(positions []api.TilePosition, columnCount int) bool {
	rowCount := 0
	for _, position := range positions {
		rowCount = max(rowCount, position.Y+position.H)
	}
	return countCells(positions) == rowCount*columnCount
}

func countCells(tiles []api.TilePosition) int {
	cellCount := 0
	for _, tile := range tiles {
		cellCount += tile.W * tile.H
	}
	return cellCount
}
