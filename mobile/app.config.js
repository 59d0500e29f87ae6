const APP_ID = process.env.APP_ID ?? 'com.packstring.app';

module.exports = {
    name: 'Packstring',
    slug: 'packstring',
    scheme: 'packstring',
    version: require('./package.json').version,
    orientation: 'portrait',
    userInterfaceStyle: 'light',
    ios: { bundleIdentifier: APP_ID },
    android: { package: APP_ID, config: { googleMaps: { apiKey: process.env.ANDROID_MAPS_KEY } } },
    web: { output: 'single' },
    extra: { apiUrl: process.env.EXPO_PUBLIC_API_URL ?? 'http://localhost:3000' },
    experiments: { reactCompiler: true },
};
