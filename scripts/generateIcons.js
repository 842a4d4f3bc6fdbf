// Writes assets/icons/ from @mdi/svg: inline default icons, lazily imported shards and a search index.
const fs = require('node:fs');
const path = require('node:path');

const metadata = require('@mdi/svg/meta.json');
const chunk = require('lodash/chunk');
const sortBy = require('lodash/sortBy');

const SHARD_SIZE = 120;
const ROOT_DIRECTORY = path.dirname(require.resolve('../package.json'));
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'assets/icons');
const TILE_SOURCE_DIRECTORIES = ['utils/tiles', 'components/Tiles'];

function readIconPath(name) {
    const svg = fs.readFileSync(require.resolve(`@mdi/svg/svg/${name}.svg`), 'utf8');
    return svg.match(/ d="([^"]+)"/)[1];
}

function serializeIconPaths(icons) {
    return JSON.stringify(Object.fromEntries(icons.map(({ name }) => [name, readIconPath(name)])));
}

function listStringLiterals(directory) {
    return fs
        .readdirSync(path.join(ROOT_DIRECTORY, directory), { recursive: true })
        .filter((fileName) => /\.jsx?$/.test(fileName))
        .map((fileName) => fs.readFileSync(path.join(ROOT_DIRECTORY, directory, fileName), 'utf8'))
        .flatMap((source) => source.match(/(?<=['"])[a-z0-9-]+(?=['"])/g) ?? []);
}

function writeOutputFile(fileName, content) {
    fs.writeFileSync(path.join(OUTPUT_DIRECTORY, fileName), content);
}

/** An icon that tile code names is a default, and must draw without loading a shard. */
function writeInlineIcons(icons) {
    const literals = new Set(TILE_SOURCE_DIRECTORIES.flatMap(listStringLiterals));
    writeOutputFile('inline.json', serializeIconPaths(icons.filter(({ name }) => literals.has(name))));
}

/** Shards are alphabetical ranges, so that icons with a common prefix load together. */
function writeShards(icons) {
    const entries = chunk(icons, SHARD_SIZE).map((shard, index) => {
        const fileName = `icons${index}.json`;
        writeOutputFile(fileName, serializeIconPaths(shard));
        return `    { lastIconId: '${shard.at(-1).name}', load: () => import('./${fileName}') },\n`;
    });
    writeOutputFile('shards.js', `export const ICON_SHARDS = [\n${entries.join('')}];\n`);
}

function writeSearchIndex(icons) {
    const entries = icons.map(({ name, aliases, tags }) => [name, aliases, tags]);
    writeOutputFile('searchIndex.json', JSON.stringify(entries));
}

// The deprecated icons are third-party brand logos, which the package's license does not cover.
const icons = sortBy(metadata, 'name').filter(({ deprecated }) => !deprecated);
fs.mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
writeInlineIcons(icons);
writeShards(icons);
writeSearchIndex(icons);
