import { MINUTES_A_DAY, SLOT_MINUTES } from '../../../rules/schedules';
import { readDecimal } from '../../../rules/typed';

export const USUAL_MINUTES = 15;

const twoDigits = number => String(number).padStart(2, '0');

/** Minutes since midnight as a time picker's 'HH:mm', and back. */
export const clockOf = minute =>
  `${twoDigits(Math.floor((minute % MINUTES_A_DAY) / 60))}:${twoDigits(minute % 60)}`;

export const minuteOf = clock => Number(clock.slice(0, 2)) * 60 + Number(clock.slice(3));

/** A slot's length as typed, or null. */
export const readMinutes = text => {
  const minutes = readDecimal(text);
  const fits =
    Number.isInteger(minutes) && minutes >= SLOT_MINUTES.min && minutes <= SLOT_MINUTES.max;
  return fits ? minutes : null;
};
