const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

// A layer may import only the layers after it.
const LAYERS = ['app', 'components', 'hooks', 'stores', 'services', 'utils', 'constants'];

const layerZones = LAYERS.map((layer, index) => ({
    target: layer,
    from: [...LAYERS.slice(0, index), 'dev', 'test'],
    message: `Imports run ${LAYERS.join(' > ')}, and never reach dev/ or test/.`,
}));

const barrelImports = ['lucide-react-native', 'lodash', 'date-fns'].map((name) => ({
    name,
    message: 'Import the single file: the package index adds the whole library to the bundle.',
}));

module.exports = defineConfig([
    globalIgnores([
        '**/dist/',
        '**/.expo/',
        '**/*.d.ts',
        'assets/',
        'server/',
        'dev/.state/',
        'test-results/',
        'playwright-report/',
    ]),
    expoConfig,
    {
        rules: {
            eqeqeq: ['error', 'smart'],
            'no-restricted-imports': ['error', { paths: barrelImports }],
        },
    },
    {
        files: ['index.jsx', `{${LAYERS.join(',')}}/**/*.{js,jsx}`],
        rules: {
            'import/no-restricted-paths': [
                'error',
                { zones: [...layerZones, { target: 'index.jsx', from: ['dev', 'test'] }] },
            ],
        },
    },
    {
        files: ['*.config.js', '{dev,plugins,scripts,test}/**/*.{js,jsx,mjs}'],
        languageOptions: { globals: globals.node },
    },
    { files: ['test/**/*.{js,jsx}'], ignores: ['test/e2e/**'], languageOptions: { globals: globals.jest } },
]);
