// Usage: node scripts/checkNativeSyntax.js DIRECTORY
// Parses the Kotlin and Swift files under DIRECTORY. It needs no platform SDK, and so checks no types.
const { readdirSync, readFileSync } = require('node:fs');
const path = require('node:path');
const { Language, Parser } = require('web-tree-sitter');

const GRAMMARS_BY_EXTENSION = { '.kt': 'kotlin', '.swift': 'swift' };

function findErrorNode(node) {
    const child = node.children.find(({ hasError }) => hasError);
    return child ? findErrorNode(child) : node;
}

async function checkFile(filePath, grammar) {
    const parser = new Parser();
    parser.setLanguage(
        await Language.load(require.resolve(`tree-sitter-wasms/out/tree-sitter-${grammar}.wasm`)),
    );
    const { rootNode } = parser.parse(readFileSync(filePath, 'utf8'));
    if (rootNode.hasError) {
        console.error(`${filePath}:${findErrorNode(rootNode).startPosition.row + 1}: syntax error`);
        process.exitCode = 1;
    } else {
        console.log(`${filePath}: ok`);
    }
}

async function checkDirectory(directory) {
    await Parser.init();
    for (const fileName of readdirSync(directory, { recursive: true })) {
        const grammar = GRAMMARS_BY_EXTENSION[path.extname(fileName)];
        if (grammar) await checkFile(path.join(directory, fileName), grammar);
    }
}

checkDirectory(process.argv[2]);
