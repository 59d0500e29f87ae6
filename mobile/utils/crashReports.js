import { TurboModuleRegistry } from 'react-native';

/** Expo Go, and a build made without Firebase's config files, lack the native module, and importing would throw. */
async function withCrashlytics(action) {
    if (!TurboModuleRegistry.get('NativeRNFBTurboCrashlytics')) return;
    const sdk = await import('@react-native-firebase/crashlytics');
    await action(sdk, sdk.getCrashlytics());
}

/** The user's id is the only personal thing that a report carries. It is cleared when nobody is signed in. */
export const identifyForCrashReports = (userId) =>
    withCrashlytics((sdk, crashlytics) => sdk.setUserId(crashlytics, userId ?? ''));

/** For errors that the app catches. Crashlytics reports the uncaught ones by itself. */
export const reportCrash = (error) => withCrashlytics((sdk, crashlytics) => sdk.recordError(crashlytics, error));
