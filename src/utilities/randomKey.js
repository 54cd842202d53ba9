import { bytesToHex, randomBytes } from '@noble/ciphers/utils.js';

export const randomKey = (byteCount = 16) => bytesToHex(randomBytes(byteCount));
