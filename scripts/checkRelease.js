// Fails if a release file contains dev or test code.
// Usage, after `npm run build`: node scripts/checkRelease.js [EXPORT_DIRECTORY...]
const fs = require('node:fs');
const path = require('node:path');

const WEB_EXPORT_DIRECTORY = 'dist';
const SERVER_BINARY_PATH = 'server/bin/tilelight';

// These match string literals, property names and Go import paths, which survive minifying and linking.
const FORBIDDEN_PATTERNS = {
    'a fake': /fakeBilling|fakeKiosk|fakeTransactionId|Hub simulator/,
    'a dev or test package':
        /tilelight\/server\/(dev\b|[\w/]*\/(\w+test|testserver)\b)|miniredis|gofakes3|pgtestdb/,
    'a test login': /@example\.test\b/,
    // The Go standard library names these device files.
    'a /dev route': /\/dev\/(?!nul|std|u?random)[\w-]+/,
};

function listExportFiles(directory) {
    const filePaths = fs
        .readdirSync(directory, { recursive: true })
        .map((name) => path.join(directory, name))
        .filter((filePath) => fs.statSync(filePath).isFile());
    if (!filePaths.some((filePath) => /\.(js|hbc)$/.test(filePath))) {
        throw new Error(`export directory ${directory} contains no bundle`);
    }
    return filePaths;
}

function findViolations(filePath) {
    const content = fs.readFileSync(filePath, 'latin1');
    return Object.entries(FORBIDDEN_PATTERNS).flatMap(([description, pattern]) => {
        const match = pattern.exec(content);
        return match ? [`${filePath} contains ${description}: ${match[0]}`] : [];
    });
}

const exportDirectories = [WEB_EXPORT_DIRECTORY, ...process.argv.slice(2)];
const filePaths = [SERVER_BINARY_PATH, ...exportDirectories.flatMap(listExportFiles)];
const violations = filePaths.flatMap(findViolations);

if (violations.length > 0) {
    console.error(violations.join('\n'));
    process.exitCode = 1;
} else {
    console.log(`${filePaths.length} release files contain no dev or test code`);
}
