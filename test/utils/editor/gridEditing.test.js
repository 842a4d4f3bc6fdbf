import * as fc from 'fast-check';
import {
    fitTilesToColumns,
    placeTile,
    positionNewTiles,
    reorderTiles,
} from '../../../utils/editor/gridEditing';
import { getRowCount, isOverlapping, packTiles, sortByPosition } from '../../../utils/gridPacking';

/** Parses rows such as `'AA.B'`, where each letter is a tile and a dot is a free cell. */
function parseGrid(...rows) {
    const tilesById = {};
    rows.forEach((row, y) =>
        [...row].forEach((id, x) => {
            if (id === '.') return;
            const tile = (tilesById[id] ??= { id, x, y });
            Object.assign(tile, { w: x - tile.x + 1, h: y - tile.y + 1 });
        }),
    );
    return Object.values(tilesById);
}

function formatGrid(tiles, columnCount) {
    const findTileId = (x, y) => tiles.find((tile) => isOverlapping(tile, { x, y, w: 1, h: 1 }))?.id ?? '.';
    return Array.from({ length: getRowCount(tiles) }, (_row, y) =>
        Array.from({ length: columnCount }, (_cell, x) => findTileId(x, y)).join(''),
    );
}

describe('placeTile', () => {
    test.each([
        ['moves into a free cell', ['AB.'], { x: 2 }, ['.BA']],
        ['swaps with a neighbor', ['ABC', 'DEF'], { x: 1 }, ['BAC', 'DEF']],
        [
            'swaps across a full grid',
            ['AB', 'CD', 'EF', 'GH', 'IJ', 'KL'],
            { y: 3 },
            ['GB', 'CD', 'EF', 'AH', 'IJ', 'KL'],
        ],
        ['swaps rather than adding a row', ['AB', 'CD', 'EF'], { y: 2 }, ['EB', 'CD', 'AF']],
        ['moves a neighbor aside to the closest free cell', ['A..B.'], { x: 3 }, ['..BA.']],
        ['moves two small neighbors into the vacated area', ['AA', 'BC', 'DE'], { y: 1 }, ['BC', 'AA', 'DE']],
        [
            'pushes rows down when no free area is near',
            ['AB', 'CC', 'DE', 'FG'],
            { h: 2 },
            ['AB', 'A.', 'CC', 'DE', 'FG'],
        ],
        ['clamps a position outside the grid', ['AA.'], { x: 9, y: -4 }, ['.AA']],
        [
            'clamps a size to the column count and to four rows',
            ['A.'],
            { w: 3, h: 9 },
            ['AA', 'AA', 'AA', 'AA'],
        ],
        ['grows leftward at the right edge', ['..A'], { w: 2 }, ['.AA']],
        ['ignores a tile that no longer exists', ['BC'], { x: 1 }, ['BC']],
    ])('%s', (_name, rows, changes, expectedRows) => {
        const columnCount = rows[0].length;
        const actualTiles = placeTile(parseGrid(...rows), 'A', changes, columnCount);
        expect(formatGrid(actualTiles, columnCount)).toEqual(expectedRows);
    });
});

describe('fitTilesToColumns', () => {
    test('keeps gaps when every tile still fits', () => {
        expect(formatGrid(fitTilesToColumns(parseGrid('A.B.'), 3), 3)).toEqual(['A.B']);
    });

    test('repacks in reading order and clamps widths', () => {
        expect(formatGrid(fitTilesToColumns(parseGrid('AAAB', 'C..D'), 2), 2)).toEqual(['AA', 'BC', 'D.']);
    });
});

describe('positionNewTiles', () => {
    const tiles = parseGrid('A.B', '...');

    test('gives each tile the first free area of its size', () => {
        const newTiles = positionNewTiles(tiles, parseGrid('CCD'), 3);
        expect(formatGrid([...tiles, ...newTiles], 3)).toEqual(['ADB', 'CC.']);
    });

    test('starts at the requested cell', () => {
        const newTiles = positionNewTiles(tiles, parseGrid('C'), 3, { x: 2, y: 1 });
        expect(formatGrid([...tiles, ...newTiles], 3)).toEqual(['A.B', '..C']);
    });
});

test('reorderTiles shifts the tiles between the two indexes', () => {
    expect(formatGrid(reorderTiles(parseGrid('AB', 'CD'), 0, 2, 2), 2)).toEqual(['BC', 'AD']);
});

describe('any sequence of edits', () => {
    const span = fc.integer({ min: 1, max: 4 });
    const coordinate = fc.integer({ min: -2, max: 14 });
    const columnCount = fc.integer({ min: 2, max: 12 });
    const edit = fc.record({
        type: fc.constantFrom('add', 'add', 'move', 'move', 'resize', 'reorder', 'setColumns'),
        index: fc.nat(),
        toIndex: fc.nat(),
        cell: fc.record({ x: coordinate, y: coordinate }),
        size: fc.record({ w: span, h: span }),
        columnCount,
    });

    function applyEdit({ tiles, columns }, { type, index, toIndex, cell, size, columnCount: newColumns }) {
        const { id } = tiles[index % tiles.length];
        const editors = {
            add: () => [...tiles, ...positionNewTiles(tiles, [{ id: tiles.length, ...size }], columns)],
            move: () => placeTile(tiles, id, cell, columns),
            resize: () => placeTile(tiles, id, size, columns),
            reorder: () => reorderTiles(tiles, index % tiles.length, toIndex % tiles.length, columns),
            setColumns: () => fitTilesToColumns(tiles, newColumns),
        };
        return { tiles: editors[type](), columns: type === 'setColumns' ? newColumns : columns };
    }

    function expectValidGrid(tiles, columns, expectedTileCount) {
        const isOutOfBounds = ({ x, y, w, h }) =>
            x < 0 || y < 0 || x + w > columns || w < 1 || w > 4 || h < 1 || h > 4;
        const hasOverlap = (tile) => tiles.some((other) => other !== tile && isOverlapping(tile, other));
        expect(new Set(tiles.map((tile) => tile.id)).size).toBe(expectedTileCount);
        expect(tiles.filter((tile) => isOutOfBounds(tile) || hasOverlap(tile))).toEqual([]);
    }

    test('keeps every tile in bounds and without overlap, also after a reflow', () => {
        const edits = fc.array(edit, { minLength: 10, maxLength: 50, size: 'max' });
        const property = fc.property(edits, columnCount, (editSequence, reflowColumnCount) => {
            let grid = { tiles: [{ id: 0, x: 0, y: 0, w: 1, h: 1 }], columns: 6 };
            let expectedTileCount = 1;
            for (const nextEdit of editSequence) {
                grid = applyEdit(grid, nextEdit);
                if (nextEdit.type === 'add') expectedTileCount += 1;
                expectValidGrid(grid.tiles, grid.columns, expectedTileCount);
            }
            const reflowedTiles = packTiles(sortByPosition(grid.tiles), reflowColumnCount);
            expectValidGrid(reflowedTiles, reflowColumnCount, expectedTileCount);
            expect(sortByPosition(reflowedTiles)).toEqual(reflowedTiles);
        });
        fc.assert(property, { seed: 4, numRuns: 100 });
    });
});
