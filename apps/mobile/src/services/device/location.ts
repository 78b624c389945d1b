import { type Position, REQUEST_TIMEOUT_MS } from '@ar-clothing/contract';
import * as Location from 'expo-location';

type LocationOutcome =
  { status: 'found'; position: Position } | { status: 'denied' } | { status: 'unavailable' };

// A browser would otherwise answer with a cached position of any age.
const FRESH_FIX = { accuracy: Location.Accuracy.High, maximumAge: 0 };

async function locate(mayAsk: boolean): Promise<LocationOutcome> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  try {
    const { status } = await (mayAsk
      ? Location.requestForegroundPermissionsAsync()
      : Location.getForegroundPermissionsAsync());
    if (status !== Location.PermissionStatus.GRANTED) return { status: 'denied' };
    const { coords } = await Promise.race([
      Location.getCurrentPositionAsync({ ...FRESH_FIX, mayShowUserSettingsDialog: mayAsk }),
      new Promise<never>((_, reject) => (timer = setTimeout(reject, REQUEST_TIMEOUT_MS))),
    ]);
    return { status: 'found', position: { lat: coords.latitude, lng: coords.longitude } };
  } catch {
    return { status: 'unavailable' };
  } finally {
    clearTimeout(timer);
  }
}

/** Asks for permission if need be, and never throws. */
export const currentLocation = () => locate(true);

/** The same for a repeating report, which must never put up a question. */
export const locationIfAllowed = () => locate(false);
