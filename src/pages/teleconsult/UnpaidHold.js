import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { msUntil } from '../../../rules/time';
import { useUnpaidHoldQuery } from '../../api/teleconsults';
import { useFormat } from '../../localization/useFormat';
import { SCREENS } from '../../screenNames';
import { Button } from '../../widgets/Button';
import { Callout } from '../../widgets/Callout';

/** The way back to a payment that was left, as when the phone closed the app meanwhile. */
export const UnpaidHold = ({ now }) => {
  const { t } = useTranslation('teleconsult');
  const format = useFormat();
  const { navigate } = useNavigation();
  const { data: hold } = useUnpaidHoldQuery();
  if (!hold || msUntil(hold.expiresAt, now) <= 0) return null;

  return (
    <Callout
      tone="warn"
      icon="waiting"
      title={hold.doctor.name}
      text={t('hold.until', { time: format.time(hold.expiresAt) })}
    >
      <Button
        label={t('common:continue')}
        onPress={() => navigate(SCREENS.teleconsultPayment, { known: hold })}
      />
    </Callout>
  );
};
