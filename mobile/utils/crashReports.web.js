// Crashlytics has no web version, so the browser is told as if nothing had caught the error.
export const reportCrash = (error) => window.reportError(error);

export const identifyForCrashReports = () => {};
