import { useTranslation } from 'react-i18next';

import { countSlots } from '../../../rules/schedules';
import { Card } from '../../widgets/Card';
import { Leaf } from '../../widgets/Leaf';
import { Row } from '../../widgets/Row';
import { SessionRow } from './SessionRow';
import { sessionsOf } from './sessions';

export const SessionsCard = ({ hours, onSelect, ...card }) => {
  const { t } = useTranslation('schedule', { keyPrefix: 'hours' });
  return (
    <Card isList meta={t('aWeek', { count: countSlots(hours) })} {...card}>
      {sessionsOf(hours).map(session => (
        <SessionRow
          key={session.key}
          session={session}
          onPress={onSelect && (() => onSelect(session))}
        />
      ))}
      {hours.length === 0 && (
        <Row
          leading={<Leaf icon="clock" tone="warn" size={40} />}
          title={t('none')}
          subtitle={t('noneHint')}
        />
      )}
    </Card>
  );
};
