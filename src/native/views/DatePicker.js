import { lightFormat, parseISO } from 'date-fns';
import { Platform } from 'react-native';

import { DateDialog } from './DateDialog.js';
import { DateSheet } from './DateSheet.js';

// Both directions use the phone's own zone, so the day that was tapped is the day that comes back.
const MODES = {
  date: { pattern: 'yyyy-MM-dd', toDate: parseISO },
  time: { pattern: 'HH:mm', toDate: time => parseISO(`2000-01-01T${time}`) },
};

export const DatePicker = ({ mode = 'date', value, min, max, onPick, ...dialog }) => {
  const { pattern, toDate } = MODES[mode];
  const Picker = Platform.OS === 'ios' ? DateSheet : DateDialog;

  // Android's clock ignores limits, and iOS does not say when it moves a value inside them.
  const withinLimits = text => {
    if (min && text < min) return min;
    return max && text > max ? max : text;
  };

  return (
    <Picker
      {...dialog}
      options={{
        mode,
        value: toDate(withinLimits(value || lightFormat(new Date(), pattern))),
        minimumDate: min ? toDate(min) : undefined,
        maximumDate: max ? toDate(max) : undefined,
      }}
      onPick={date => onPick(withinLimits(lightFormat(date, pattern)))}
    />
  );
};
