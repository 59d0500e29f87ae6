// Crashlytics has no web version. React writes what a boundary catches to the browser's console.
export const identifyForCrashReports = () => {};

export const reportCrash = () => {};
