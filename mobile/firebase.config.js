/** Firebase's config files, by path. Crash reports are built into the app only when at least one is named. */
const files = { android: process.env.GOOGLE_SERVICES_JSON, ios: process.env.GOOGLE_SERVICES_PLIST };

module.exports = { files, enabled: Boolean(files.android || files.ios) };
