import { withoutPersonalData } from '@/utils/crashes';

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
  // Crashlytics has just installed its handler for uncaught errors, which sends their messages.
  const send = ErrorUtils.getGlobalHandler();
  if (!__DEV__) {
    ErrorUtils.setGlobalHandler((error, isFatal) => send(withoutPersonalData(error), isFatal));
  }
}

export const reportCrash = (error: unknown) => record?.(withoutPersonalData(error));
