import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { faultInHours, MINUTES_A_DAY, SLOT_MINUTES } from '../../../rules/schedules';
import { useFormat } from '../../localization/useFormat';
import { useForm } from '../../widgets/useForm';
import { hoursOf } from './sessions';
import { clockOf, minuteOf, readMinutes, USUAL_MINUTES } from './slotForm';

const NEW_SESSION = { weekdays: [1, 2, 3, 4, 5, 6], minutes: USUAL_MINUTES, seats: 1 };

const valuesOf = ({ key, fromMinute, toMinute, minutes, ...rest }) => ({
  from: key ? clockOf(fromMinute) : '',
  until: key ? clockOf(toMinute) : '',
  minutes: String(minutes),
  ...rest,
});

// A session that ends at 00:00 runs until midnight.
const sessionOf = ({ from, until, minutes, ...rest }) => ({
  fromMinute: minuteOf(from),
  toMinute: minuteOf(until) || MINUTES_A_DAY,
  minutes: readMinutes(minutes),
  ...rest,
});

/** A session's form, and the `week` that it would make with the other hours. */
export const useSessionForm = ({ session, modes, otherHours }) => {
  const { t } = useTranslation('schedule', { keyPrefix: 'fields' });
  const format = useFormat();
  const [initial] = useState(() => valuesOf({ ...NEW_SESSION, mode: modes[0], ...session }));
  const weekWith = values => [...otherHours, ...hoursOf(sessionOf(values))];

  const form = useForm(initial, values => {
    const errors = {
      weekdays: values.weekdays.length === 0 && t('daysNeeded'),
      from: !values.from && t('timeNeeded'),
      until: !values.until && t('timeNeeded'),
      minutes: !readMinutes(values.minutes) && t('badLength', SLOT_MINUTES),
    };
    const code = !Object.values(errors).some(Boolean) && faultInHours(weekWith(values));
    return { ...errors, week: code && format.problem({ code }) };
  });

  return { form, week: weekWith(form.values) };
};
