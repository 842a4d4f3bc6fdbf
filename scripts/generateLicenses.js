// Writes the license of every production package to assets/licenses.json, which Settings shows.
const fs = require('node:fs');
const path = require('node:path');
const sortBy = require('lodash/sortBy');
const uniqBy = require('lodash/uniqBy');
const { packages } = require('../package-lock.json');

const ROOT_DIRECTORY = path.join(__dirname, '..');
// A development dependency whose icons are compiled into the app.
const ICON_PACKAGE_PATH = 'node_modules/@mdi/svg';

function isProductionPackage([packagePath, { dev, devOptional, optional, link }]) {
    if (packagePath === ICON_PACKAGE_PATH) return true;
    return packagePath.startsWith('node_modules/') && !dev && !devOptional && !optional && !link;
}

function readLicense([packagePath, { license }]) {
    const directory = path.join(ROOT_DIRECTORY, packagePath);
    const text = fs
        .readdirSync(directory, { withFileTypes: true })
        .filter((entry) => entry.isFile() && /^(licen[cs]e|notice)/i.test(entry.name))
        .map((entry) => fs.readFileSync(path.join(directory, entry.name), 'utf8').trim())
        .join('\n\n')
        // Joins hard-wrapped lines, so that paragraphs reflow on a phone.
        .replace(/(\S)[ \t]*\r?\n[ \t]*(?=\S)/g, '$1 ');
    return { name: packagePath.split('node_modules/').at(-1), license, text };
}

const licenses = Object.entries(packages).filter(isProductionPackage).map(readLicense);
const sortedLicenses = sortBy(uniqBy(licenses, 'name'), ({ name }) => name.replace('@', ''));
fs.writeFileSync(path.join(ROOT_DIRECTORY, 'assets/licenses.json'), JSON.stringify(sortedLicenses));
