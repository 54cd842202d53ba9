import { useTranslation } from 'react-i18next';

import { useFormat } from '../../localization/useFormat';
import { dotted } from '../../utilities/dotted';
import { Strip } from '../../widgets/Card';
import { Stack } from '../../widgets/Layout';
import { Timeline } from '../../widgets/StepTrail';

const STATES = { cancelled: 'failed', no_show: 'failed' };

/** Who changed the booking, when and why. */
export const BookingHistory = ({ events, now }) => {
  const { t } = useTranslation('appointments');
  const format = useFormat();

  const stepOf = ({ status, byRole, reason, at, previousStart }) => ({
    state: STATES[status] ?? 'done',
    title: t(previousStart ? 'timeline.rescheduled' : `statuses.${status}`),
    time: format.moment(at, now),
    note: dotted(
      t(`desk:history.by.${byRole}`),
      previousStart && t('timeline.was', { moment: format.moment(previousStart, now) }),
      byRole === 'system' ? t(`systemReasons.${reason}`, '') : reason
    ),
  });

  return (
    <>
      <Strip title={t('desk:history.title')} />
      <Stack padding="medium">
        <Timeline steps={events.map(stepOf)} />
      </Stack>
    </>
  );
};
