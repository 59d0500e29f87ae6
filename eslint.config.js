import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import globals from 'globals';

// A feature may import only the index.js of features in earlier rows.
const FEATURE_LAYERS = [
    ['accounts'],
    ['notices', 'photos', 'places', 'payments'],
    ['providers'],
    ['calendar'],
    ['memberships', 'sales'],
    ['bookings'],
    ['search', 'messaging', 'reviews', 'schedules'],
    ['moderation', 'deletion'],
];

const featureZones = FEATURE_LAYERS.flatMap((layer, height) =>
    layer.map((feature) => ({
        target: `./server/features/${feature}`,
        from: './server/features',
        except: [
            `./${feature}`,
            ...FEATURE_LAYERS.slice(0, height).flatMap((lower) => lower.map((name) => `./${name}/index.js`)),
        ],
    })),
);

const zones = [
    { target: './rules', from: ['./server', './mobile'] },
    { target: './server', from: './mobile' },
    { target: './mobile', from: './server' },
    { target: ['./server/adapters', './server/db', './server/http'], from: './server/features' },
    ...featureZones,
];

export default [
    { ignores: ['mobile/dist', 'mobile/ios', 'mobile/android', '**/.expo', 'data'] },
    js.configs.recommended,
    ...expo,
    {
        settings: { 'import/core-modules': ['node:test'] },
        rules: {
            'import/named': 'error',
            'import/no-cycle': ['error', { ignoreExternal: true }],
            'import/no-named-as-default-member': 'off',
            'import/no-restricted-paths': ['error', { zones }],
            'no-unused-vars': ['error', { ignoreRestSiblings: true }],
        },
    },
    {
        ignores: ['mobile/**'],
        languageOptions: { ecmaVersion: 'latest', globals: globals.node },
        // These guard Metro's inlining of settings, which only the app has.
        rules: { 'expo/no-env-var-destructuring': 'off', 'expo/no-dynamic-env-var': 'off' },
    },
    { files: ['mobile/*.js', 'mobile/scripts/**', 'mobile/testing/**'], languageOptions: { globals: globals.node } },
    { files: ['mobile/**/*.test.js', 'mobile/testing/**'], languageOptions: { globals: globals.jest } },
    { files: ['**/*.test.js', 'mobile/testing/**'], rules: { 'import/no-restricted-paths': 'off' } },
];
