import { useTranslation } from 'react-i18next';

import { useFormat } from '../../localization/useFormat';
import { dotted } from '../../utilities/dotted';
import { Card } from '../../widgets/Card';
import { MODE_ICONS } from '../../widgets/iconNames';
import { ReasonSheet } from '../../widgets/ReasonSheet';
import { Row } from '../../widgets/Row';
import { Text } from '../../widgets/Text';
import { useNow } from '../../widgets/useNow';

const REASONS = { doctor: ['doctorAway', 'newHours'], lab: ['labClosed', 'newHours'] };

export const InTheWaySheet = ({ ownerType, bookings, ...sheet }) => {
  const { t } = useTranslation('schedule');
  const format = useFormat();
  const now = useNow();
  const count = bookings.length;

  const explanation = (
    <>
      <Text>{t('inTheWay.text', { count })}</Text>
      <Card isList>
        {bookings.map(({ id, patientName, start, mode }) => (
          <Row
            key={id}
            icon={MODE_ICONS[mode]}
            title={patientName}
            subtitle={dotted(format.moment(start, now), t(`modes.${mode}`))}
          />
        ))}
      </Card>
    </>
  );

  return (
    <ReasonSheet
      title={t('inTheWay.title', { count })}
      text={explanation}
      reasons={REASONS[ownerType].map(reason => t(`inTheWay.reasons.${reason}`))}
      confirmLabel={t('inTheWay.confirm')}
      {...sheet}
    />
  );
};
