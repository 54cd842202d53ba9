import { FINAL_CLOSE } from '../../rules/signalling.js';

/** Ours, and those of the WebSocket standard, after which the app joins again by itself. */
export const CLOSE = {
  ...FINAL_CLOSE,
  badMessage: 1007,
  tooMany: 1008,
  restarting: 1012,
  tryAgain: 1013,
};
