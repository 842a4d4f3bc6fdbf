const NODE_TEST_DIRECTORIES = ['dev', 'fakes', 'modules', 'plugins'].map((name) => `<rootDir>/test/${name}/`);

// Package name prefixes that publish ES modules or JSX.
const UNTRANSPILED_PACKAGES = [
    'react-native',
    '@react-native',
    'expo',
    '@expo',
    'standard-navigation',
    'lucide-react-native',
    'reanimated-color-picker',
    'uqr',
    'yaml',
];

function createAppProject(platform) {
    const { transform } = require(`jest-expo/${platform}/jest-preset`);
    return {
        displayName: platform,
        preset: `jest-expo/${platform}`,
        testMatch: ['<rootDir>/test/**/*.test.{js,jsx}'],
        testPathIgnorePatterns: NODE_TEST_DIRECTORIES,
        transform: { '\\.mjs$': transform['\\.[jt]sx?$'] },
        transformIgnorePatterns: [
            `/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
            '/node_modules/@react-native/babel-preset/',
        ],
        setupFiles: ['react-native-gesture-handler/jestSetup'],
        setupFilesAfterEnv: ['<rootDir>/test/support/setup.js'],
    };
}

module.exports = {
    // The first test of a file also transforms the app's modules when the cache is cold.
    testTimeout: 120_000,
    projects: [
        createAppProject('ios'),
        createAppProject('android'),
        {
            displayName: 'node',
            testEnvironment: 'node',
            testMatch: NODE_TEST_DIRECTORIES.map((directory) => `${directory}**/*.test.js`),
        },
    ],
};
