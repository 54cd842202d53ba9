export const selectIsOnline = ({ device }) => device.isOnline;

/** `{ lat, lon }`, or null until the user has allowed location. */
export const selectPosition = ({ device }) => device.position;

/** What to add to the phone's clock to get the server's. */
export const selectClockOffset = ({ device }) => device.clockOffset;

export const selectAppState = ({ device }) => device.appState;
