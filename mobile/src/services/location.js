import { openSettings } from 'expo-linking';
import * as Location from 'expo-location';

const POSITION_TIMEOUT_MS = 10_000;
const MAX_POSITION_AGE_MS = 5 * 60_000;

/** Rejects without a fix. The timeout exists because a position request can hang indoors. */
async function readDeviceLocation(isPrecise) {
  const lastLocation = isPrecise
    ? null
    : await Location.getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS });
  if (lastLocation) return lastLocation;

  let timeoutId;
  const timeout = new Promise((_resolve, reject) => {
    timeoutId = setTimeout(
      () => reject(new Error(`No position within ${POSITION_TIMEOUT_MS} ms`)),
      POSITION_TIMEOUT_MS,
    );
  });
  const request = Location.getCurrentPositionAsync({
    accuracy: isPrecise ? Location.Accuracy.High : Location.Accuracy.Balanced,
    mayShowUserSettingsDialog: isPrecise,
  });
  return Promise.race([request, timeout]).finally(() => clearTimeout(timeoutId));
}

/**
 * Never prompts for the permission.
 * @returns {Promise<{status: 'available' | 'undetermined' | 'denied' | 'disabled' | 'unavailable', position?: import('../lib/geo').Position}>}
 */
async function readPosition({ isPrecise = false } = {}) {
  const { granted, canAskAgain } = await Location.getForegroundPermissionsAsync();
  if (!granted) return { status: canAskAgain ? 'undetermined' : 'denied' };
  if (!(await Location.hasServicesEnabledAsync())) return { status: 'disabled' };

  try {
    const { coords } = await readDeviceLocation(isPrecise);
    return { status: 'available', position: { lat: coords.latitude, lng: coords.longitude } };
  } catch {
    // The screen reports this status and offers city search.
    return { status: 'unavailable' };
  }
}

export const location = {
  readPosition,
  requestPermission: Location.requestForegroundPermissionsAsync,
  openSettings,
};
