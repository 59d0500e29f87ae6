const path = require('node:path');

const folderOf = (name) => path.dirname(require.resolve(`${name}/package.json`));

const SCRIPT = '\\.[jt]sx?$';

// Libraries that are published as ES modules or with JSX, and so need Babel.
const UNCOMPILED = [
    'react-native',
    '@react-native',
    'expo',
    '@expo',
    '@react-navigation',
    'standard-navigation',
    '@gorhom',
    '@shopify',
    'gifted-charts',
];

function projectFor(platform) {
    const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
    const [transformer, babel] = preset.transform[SCRIPT];
    return {
        ...preset,
        transform: {
            ...preset.transform,
            [SCRIPT]: [
                transformer,
                { ...babel, configFile: require.resolve('./babel.config'), plugins: ['dynamic-import-node'] },
            ],
        },
        transformIgnorePatterns: [
            `/node_modules/(?!${UNCOMPILED.join('|')})`,
            ...preset.transformIgnorePatterns.slice(1),
        ],
        moduleNameMapper: {
            ...preset.moduleNameMapper,
            '^axios$': path.join(folderOf('axios'), 'dist/node/axios.cjs'),
            '^@gorhom/bottom-sheet$': path.join(folderOf('@gorhom/bottom-sheet'), 'src/index.ts'),
        },
        setupFiles: [require.resolve('./testing/keepNodeGlobals'), ...preset.setupFiles],
        setupFilesAfterEnv: [require.resolve('./testing/nativeModules')],
    };
}

module.exports = {
    projects: [projectFor('ios'), projectFor('android')],
    globalSetup: './testing/startServer.mjs',
    globalTeardown: './testing/stopServer.mjs',
    // The files share one server, with its clock and its gateway.
    maxWorkers: 1,
    testTimeout: 240_000,
};
