// Crashlytics has no browser version, and the browser's console already shows every error.
export const startCrashReports = () => undefined;
export const reportCrash = () => undefined;
