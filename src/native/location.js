import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  getLastKnownPositionAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';

const RECENT_MS = 10 * 60 * 1000;
const FIX_TIMEOUT_MS = 10 * 1000;

/** The library has no timeout, and indoors a fix may never come. */
const freshPosition = mayShowUserSettingsDialog =>
  new Promise((resolve, reject) => {
    const timer = setTimeout(reject, FIX_TIMEOUT_MS);
    getCurrentPositionAsync({ accuracy: Accuracy.Balanced, mayShowUserSettingsDialog })
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });

const current = async ({ ask = false } = {}) => {
  try {
    const permission = ask ? requestForegroundPermissionsAsync() : getForegroundPermissionsAsync();
    if (!(await permission).granted) return { status: 'denied' };

    const recent = await getLastKnownPositionAsync({ maxAge: RECENT_MS });
    const { coords } = recent ?? (await freshPosition(ask));
    return { status: 'found', lat: coords.latitude, lon: coords.longitude };
  } catch {
    return { status: 'unavailable' };
  }
};

export const location = { current };
