import { withLatinDigits } from './typed.js';

export const MAX_ADDRESSES = 20;
export const MAX_ADDRESS_LABEL_LENGTH = 30;
export const MAX_ADDRESS_LINE_LENGTH = 200;

/** Six digits, however spaced, or null. */
export const readPinCode = text =>
  withLatinDigits(text)
    .replace(/[\s-]/g, '')
    .match(/^[1-9]\d{5}$/)?.[0] ?? null;

/** A saved address as it is written on an order. */
export const addressText = ({ line, cityName, pinCode }) => `${line}, ${cityName} ${pinCode}`;
