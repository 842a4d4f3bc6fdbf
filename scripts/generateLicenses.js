// Writes the license of every package that ships in the app to assets/licenses.json, which Settings shows.
const fs = require('node:fs');
const path = require('node:path');
const sortBy = require('lodash/sortBy');
const uniq = require('lodash/uniq');
const uniqBy = require('lodash/uniqBy');
const { packages: lockEntries } = require('../package-lock.json');

const ROOT_DIRECTORY = path.join(__dirname, '..');
// A development dependency whose icons are compiled into the app.
const ICON_PACKAGE_PATH = 'node_modules/@mdi/svg';
// Expo and React Native list their build tools as dependencies. No code of these reaches a bundle.
const BUILD_TOOL_PATTERNS = [
    /^(@babel\/(?!runtime$)|babel-|@types\/)/,
    /^@expo\/(cli|config|config-plugins|env|fingerprint|image-utils|metro|metro-config|schema-utils)$/,
    /^@expo\/local-build-cache-provider$/,
    /^@react-native\/(codegen|community-cli-plugin|gradle-plugin)$/,
    /^(commander|expo-modules-autolinking|hermes-compiler|react-devtools-core|tinyglobby|ws|xml2js|yargs)$/,
];

/** Returns the lock file key of the package `name` as Node resolves it from `parentPath`. */
function resolvePackagePath(name, parentPath) {
    const packagePath = path.posix.join(parentPath, 'node_modules', name);
    if (packagePath in lockEntries || parentPath === '.') return packagePath;
    return resolvePackagePath(name, path.posix.dirname(parentPath));
}

function listRuntimePackagePaths() {
    // The root package's key is ''. Iteration over a Set also visits the entries added during it.
    const packagePaths = new Set(['', ICON_PACKAGE_PATH]);
    for (const parentPath of packagePaths) {
        Object.keys(lockEntries[parentPath].dependencies ?? {})
            .filter((name) => !BUILD_TOOL_PATTERNS.some((pattern) => pattern.test(name)))
            .forEach((name) => packagePaths.add(resolvePackagePath(name, parentPath)));
    }
    return [...packagePaths].slice(1);
}

function readLicense(packagePath) {
    const directory = path.join(ROOT_DIRECTORY, packagePath);
    const paragraphs = fs
        .readdirSync(directory, { withFileTypes: true })
        .filter((entry) => entry.isFile() && /^(licen[cs]e|notice)/i.test(entry.name))
        .map((entry) => fs.readFileSync(path.join(directory, entry.name), 'utf8').trim())
        .flatMap((text) => text.split(/\s*\n\s*\n\s*/))
        // Joins hard-wrapped lines, so that paragraphs reflow on a phone.
        .map((paragraph) => paragraph.replace(/\s+/g, ' '));
    const name = packagePath.split('node_modules/').at(-1);
    return { name, license: lockEntries[packagePath].license, paragraphs };
}

const licenses = uniqBy(listRuntimePackagePaths().map(readLicense), 'name');
// Most licenses differ only in their copyright line, so each distinct paragraph is stored once.
const distinctParagraphs = uniq(licenses.flatMap(({ paragraphs }) => paragraphs));
const packages = sortBy(licenses, ({ name }) => name.replace('@', '')).map(({ paragraphs, ...fields }) => ({
    ...fields,
    paragraphIndexes: paragraphs.map((paragraph) => distinctParagraphs.indexOf(paragraph)),
}));
fs.writeFileSync(
    path.join(ROOT_DIRECTORY, 'assets/licenses.json'),
    JSON.stringify({ paragraphs: distinctParagraphs, packages }),
);
