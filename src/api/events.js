import { createAction } from '@reduxjs/toolkit';

/** `{ token, user }` */
export const signedIn = createAction('session/signedIn');

/** `{ expired }`: true after a 401, false when the user signed out. */
export const sessionEnded = createAction('session/ended');

/** `{ serverTime, phoneTime }`, after any answer below 500. */
export const serverAnswered = createAction('device/serverAnswered');

/** A 5xx, a timeout or a broken connection. */
export const serverFailed = createAction('device/serverFailed');
