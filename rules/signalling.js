import { SECOND } from './time.js';

/** The server speaks this often, so silence for three beats means that the line is dead. */
export const HEARTBEAT = 5 * SECOND;
export const SILENCE_LIMIT = 3 * HEARTBEAT;

export const SIGNAL_LIMITS = { bytes: 64 * 1024, aBeat: 200 };

/** WebSocket close codes after which joining again by itself would not help. */
export const FINAL_CLOSE = { refused: 4001, replaced: 4002, over: 4003 };
