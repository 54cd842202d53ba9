const DENIED = { status: 'denied' };

const askBrowser = () =>
  new Promise(resolve => {
    navigator.geolocation.getCurrentPosition(
      ({ coords }) => resolve({ status: 'found', lat: coords.latitude, lon: coords.longitude }),
      error => resolve(error.code === error.PERMISSION_DENIED ? DENIED : { status: 'unavailable' }),
      { timeout: 10_000 }
    );
  });

export const createLocation = controls => ({
  current: async ({ ask } = {}) => {
    const { location } = controls.get();
    if (location === 'denied') return DENIED;
    if (location !== 'browser') return { status: 'found', lat: location.lat, lon: location.lon };

    const { state } = await navigator.permissions.query({ name: 'geolocation' });
    return ask || state === 'granted' ? askBrowser() : DENIED;
  },
});
