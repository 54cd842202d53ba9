import { useTranslation } from 'react-i18next';

import { useFormat } from '../../localization/useFormat';
import { useWeekdays } from '../../localization/useWeekdays';
import { dotted } from '../../utilities/dotted';
import { MODE_ICONS } from '../../widgets/iconNames';
import { Leaf } from '../../widgets/Leaf';
import { Row } from '../../widgets/Row';

export const SessionRow = ({ session, ...row }) => {
  const { t } = useTranslation('schedule');
  const format = useFormat();
  const wordWeekdays = useWeekdays();
  const { weekdays, fromMinute, toMinute, minutes, mode, seats } = session;

  return (
    <Row
      leading={<Leaf icon={MODE_ICONS[mode]} size={40} />}
      title={`${format.minuteOfDay(fromMinute)} – ${format.minuteOfDay(toMinute)}`}
      subtitle={dotted(
        wordWeekdays(weekdays),
        mode === 'lab' ? t('hours.seats', { count: seats }) : t(`modes.${mode}`),
        t('hours.each', { minutes })
      )}
      {...row}
    />
  );
};
