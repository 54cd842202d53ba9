import { useTranslation } from 'react-i18next';

import { dotted } from '../../utilities/dotted';
import { Strip } from '../../widgets/Card';
import { Stack } from '../../widgets/Layout';
import { Timeline } from '../../widgets/Timeline';
import { useEventStep } from '../../widgets/useEventStep';

/** Who changed the booking, when and why. */
export const BookingHistory = ({ events, now }) => {
  const { t } = useTranslation('appointments');
  const stepOf = useEventStep(now);

  const steps = events.map(event => {
    const { byRole, reason } = event;
    const step = stepOf(event);
    const why = byRole === 'system' ? t(`systemReasons.${reason}`, '') : reason;
    return { ...step, note: dotted(t(`desk:history.by.${byRole}`), step.note, why) };
  });

  return (
    <>
      <Strip title={t('desk:history.title')} />
      <Stack padding="medium">
        <Timeline steps={steps} />
      </Stack>
    </>
  );
};
