import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';
import { render, screen } from '@testing-library/react-native';
import { press } from '@/__tests__/support/render';
import { Text } from '@/components/ui';
import { startCrashReports } from '@/services/device/crashReports';
import { CrashBoundary } from '../CrashBoundary';

jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(),
  recordError: jest.fn(),
}));

const PERSONAL = 'No parcel for customer@example.com\n  at 2 Canal Road';
const textOf = (error) => `${error.message} ${error.stack}`;

afterEach(() => jest.restoreAllMocks());

it('runs without Firebase', () => {
  getCrashlytics.mockImplementationOnce(() => {
    throw new Error('No Firebase App');
  });
  recordError.mockClear();
  // A copy that no other test has started.
  jest.isolateModules(() => {
    jest.doMock('@react-native-firebase/crashlytics', () => ({ getCrashlytics, recordError }));
    const unstarted = jest.requireActual('@/services/device/crashReports');
    unstarted.startCrashReports();
    unstarted.reportCrash(new Error('lost'));
  });
  expect(getCrashlytics.mock.results.at(-1).type).toBe('throw');
  expect(recordError).not.toHaveBeenCalled();
});

it('reports where a screen failed but not what it said, and starts again', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  startCrashReports();
  let broken = true;
  function Fragile() {
    if (broken) throw new Error(PERSONAL);
    return <Text>Shop</Text>;
  }
  render(
    <CrashBoundary>
      <Fragile />
    </CrashBoundary>,
  );
  const [, report] = recordError.mock.lastCall;
  expect(report.stack).toContain('Fragile');
  expect(textOf(report)).not.toMatch(/example\.com|Canal/);

  broken = false;
  await press('Start again');
  expect(screen.getByText('Shop')).toBeTruthy();
});

describe.each([new Error(PERSONAL), PERSONAL])('in a release build', (thrown) => {
  const send = jest.fn();
  const track = jest.fn();
  let install;

  beforeEach(() => {
    jest.replaceProperty(globalThis, '__DEV__', false);
    globalThis.HermesInternal = { enablePromiseRejectionTracker: track };
    jest.spyOn(ErrorUtils, 'getGlobalHandler').mockReturnValue(send);
    install = jest.spyOn(ErrorUtils, 'setGlobalHandler').mockImplementation(() => undefined);
    recordError.mockClear();
    startCrashReports();
  });
  afterEach(() => void delete globalThis.HermesInternal);

  it('cleans an uncaught error', () => {
    install.mock.lastCall[0](thrown, true);
    expect(send).toHaveBeenCalledWith(expect.any(Error), true);
    expect(textOf(send.mock.lastCall[0])).not.toMatch(/example\.com|Canal/);
  });

  it('reports a rejection that nothing handled, cleaned too', () => {
    const [{ allRejections, onUnhandled }] = track.mock.lastCall;
    onUnhandled(1, thrown);
    expect(allRejections).toBe(true);
    expect(recordError).toHaveBeenCalledTimes(1);
    expect(textOf(recordError.mock.lastCall[1])).not.toMatch(/example\.com|Canal/);
  });
});
