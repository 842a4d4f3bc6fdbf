// Writes a .br and a .gz variant beside each compressible file of the web export, for the server to send.
const fs = require('node:fs/promises');
const path = require('node:path');
const { promisify } = require('node:util');
const zlib = require('node:zlib');

const COMPRESSIBLE_FILE_PATTERN = /\.(css|html|ico|js|json|svg)$/;

const compressBrotli = promisify(zlib.brotliCompress);
const compressGzip = promisify(zlib.gzip);

async function compressFile(filePath) {
    const content = await fs.readFile(filePath);
    await fs.writeFile(`${filePath}.br`, await compressBrotli(content));
    await fs.writeFile(
        `${filePath}.gz`,
        await compressGzip(content, { level: zlib.constants.Z_BEST_COMPRESSION }),
    );
}

async function compressDirectory(directory) {
    const fileNames = await fs.readdir(directory, { recursive: true });
    const compressibleNames = fileNames.filter((name) => COMPRESSIBLE_FILE_PATTERN.test(name));
    await Promise.all(compressibleNames.map((name) => compressFile(path.join(directory, name))));
}

compressDirectory(process.argv[2]);
