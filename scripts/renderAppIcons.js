// Renders every raster icon from assets/logo.svg. Run it after changing that file.
const path = require('node:path');
const sharp = require('sharp');
const { backgroundColor } = require('../app.json').expo;

const ROOT_DIRECTORY = path.join(__dirname, '..');
const LOGO_PATH = path.join(ROOT_DIRECTORY, 'assets/logo.svg');
const TRANSPARENT = '#00000000';

// logoScale is the logo's size relative to the image. Above 1, the logo's own margin is cropped.
const ICONS = [
    { outputPath: 'assets/icon.png', sizePx: 1024, logoScale: 1, background: backgroundColor },
    { outputPath: 'assets/adaptive-icon.png', sizePx: 1024, logoScale: 0.7 },
    { outputPath: 'assets/splash.png', sizePx: 720, logoScale: 1 },
    { outputPath: 'assets/favicon.png', sizePx: 96, logoScale: 1.6 },
    { outputPath: 'public/icon-192.png', sizePx: 192, logoScale: 0.9, background: backgroundColor },
    { outputPath: 'public/icon-512.png', sizePx: 512, logoScale: 0.9, background: backgroundColor },
];

async function renderIcon({ outputPath, sizePx, logoScale, background }) {
    const logoSizePx = Math.round(sizePx * logoScale);
    const paddedLogo = await sharp(LOGO_PATH)
        .resize(logoSizePx)
        .extend({ top: sizePx, bottom: sizePx, left: sizePx, right: sizePx, background: TRANSPARENT })
        .toBuffer();
    const offsetPx = Math.round((logoSizePx + sizePx) / 2);
    await sharp(paddedLogo)
        .extract({ left: offsetPx, top: offsetPx, width: sizePx, height: sizePx })
        .flatten(background ? { background } : false)
        .png({ compressionLevel: 9 })
        .toFile(path.join(ROOT_DIRECTORY, outputPath));
}

ICONS.forEach(renderIcon);
