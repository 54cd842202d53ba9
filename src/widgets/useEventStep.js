import { useTranslation } from 'react-i18next';

import { fellThrough } from '../../rules/appointments';
import { useFormat } from '../localization/useFormat';

/** Gives `stepOf(event)`: a change of an appointment's status or time, as a step of a Timeline. */
export const useEventStep = now => {
  const { t } = useTranslation('appointments');
  const format = useFormat();

  return ({ status, at, previousStart }) => ({
    state: fellThrough({ status }) ? 'failed' : 'done',
    title: t(previousStart ? 'timeline.rescheduled' : `statuses.${status}`),
    note: previousStart && t('timeline.was', { moment: format.moment(previousStart, now) }),
    time: format.moment(at, now),
  });
};
