import { withoutPersonalData } from '@/utils/crashes';

/** React Native's types leave out what Hermes offers. */
declare const HermesInternal: {
  enablePromiseRejectionTracker(options: {
    allRejections: boolean;
    onUnhandled: (id: number, reason: unknown) => void;
  }): void;
};

let record: ((error: Error) => void) | undefined;

/** Sends crashes to Crashlytics, in a build that has Firebase. No user is ever named to it. */
export function startCrashReports() {
  try {
    const { getCrashlytics, recordError } =
      // eslint-disable-next-line @typescript-eslint/no-require-imports -- loading it throws without Firebase
      require('@react-native-firebase/crashlytics') as typeof import('@react-native-firebase/crashlytics');
    const crashlytics = getCrashlytics();
    record = (error) => recordError(crashlytics, error);
  } catch {
    return;
  }
  if (__DEV__) return;
  // Crashlytics has just installed its handler for uncaught errors, which sends their messages.
  const send = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => send(withoutPersonalData(error), isFatal));
  // Crashlytics watches only the `promise` package, and Hermes has promises of its own.
  HermesInternal.enablePromiseRejectionTracker({
    allRejections: true,
    onUnhandled: (_id, reason) => reportCrash(reason),
  });
}

export const reportCrash = (error: unknown) => record?.(withoutPersonalData(error));
