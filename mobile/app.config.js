const firebase = require('./firebase.config');
const { version } = require('./package.json');

const APP_ID = process.env.APP_ID ?? 'com.packstring.app';
const BUILD_NUMBER = process.env.BUILD_NUMBER ?? '1';
const NAVY = '#0C1424';

// Left to their defaults, these libraries also ask for the camera, the microphone, always-on location and Face ID.
const permissionPlugins = [
    [
        'expo-image-picker',
        {
            photosPermission: 'Packstring uses the photos that you choose for your messages and your business profile.',
            cameraPermission: false,
            microphonePermission: false,
        },
    ],
    [
        'expo-location',
        {
            locationWhenInUsePermission: 'Packstring uses your location to find providers near you.',
            locationAlwaysAndWhenInUsePermission: false,
            locationAlwaysPermission: false,
            motionUsagePermission: false,
        },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
];

const firebasePlugins = [
    '@react-native-firebase/app',
    '@react-native-firebase/crashlytics',
    // Firebase comes through Swift Package Manager, which needs dynamic frameworks.
    ['expo-build-properties', { ios: { useFrameworks: 'dynamic' } }],
];

module.exports = {
    name: 'Packstring',
    slug: 'packstring',
    scheme: 'packstring',
    version,
    orientation: 'portrait',
    userInterfaceStyle: 'light',
    icon: './assets/icon.png',
    ios: { bundleIdentifier: APP_ID, buildNumber: BUILD_NUMBER, googleServicesFile: firebase.files.ios },
    android: {
        package: APP_ID,
        versionCode: Number(BUILD_NUMBER),
        googleServicesFile: firebase.files.android,
        adaptiveIcon: {
            foregroundImage: './assets/adaptive-foreground.png',
            backgroundImage: './assets/adaptive-background.png',
            monochromeImage: './assets/adaptive-foreground.png',
        },
        // Photos come through the system's picker, which needs no permission.
        blockedPermissions: [
            'READ_EXTERNAL_STORAGE',
            'WRITE_EXTERNAL_STORAGE',
            'SYSTEM_ALERT_WINDOW',
            'RECEIVE_BOOT_COMPLETED',
            'USE_BIOMETRIC',
            'USE_FINGERPRINT',
        ].map((name) => `android.permission.${name}`),
    },
    web: { output: 'single', favicon: './assets/favicon.png', themeColor: NAVY },
    plugins: [
        ...permissionPlugins,
        ['expo-notifications', { icon: './assets/notification.png' }],
        ['expo-splash-screen', { image: './assets/splash.png', imageWidth: 160, backgroundColor: NAVY }],
        ['react-native-maps', { androidGoogleMapsApiKey: process.env.ANDROID_MAPS_KEY }],
        ...(firebase.enabled ? firebasePlugins : []),
    ],
    extra: { apiUrl: process.env.EXPO_PUBLIC_API_URL },
    experiments: { reactCompiler: true },
};
