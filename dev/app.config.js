const { expo } = require('../app.json');

// Native builds are made from the root project, so this one needs no config plugins or native icons.
const { name, slug, version, scheme, platforms, userInterfaceStyle, backgroundColor, web } = expo;

module.exports = {
    name,
    slug,
    version,
    scheme,
    platforms,
    userInterfaceStyle,
    backgroundColor,
    web: { ...web, favicon: `../${web.favicon}` },
};
