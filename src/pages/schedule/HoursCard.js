import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { SCREENS } from '../../screenNames';
import { CardAction } from './CardAction';
import { SessionsCard } from './SessionsCard';

export const HoursCard = ({ schedule: { ownerId, hours } }) => {
  const { t } = useTranslation('schedule', { keyPrefix: 'hours' });
  const { navigate } = useNavigation();
  const action = (
    <CardAction
      icon="edit"
      label={t(hours.length > 0 ? 'change' : 'set')}
      onPress={() => navigate(SCREENS.weeklyHours, { ownerId })}
    />
  );
  return <SessionsCard title={t('title')} hours={hours} foot={action} />;
};
