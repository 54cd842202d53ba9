import { useTranslation } from 'react-i18next';

import { useOperatorQuery } from '../../api/operator';
import { useCityChoice } from '../../hooks/useCityChoice';
import { SCREENS } from '../../screenNames';
import { Card } from '../../widgets/Card';
import { CitySheet } from '../../widgets/CitySheet';
import { Row } from '../../widgets/Row';
import { StatusTag } from '../../widgets/StatusTag';
import { ToggleRow } from '../../widgets/Toggle';
import { useAppLockSwitch } from './useAppLockSwitch';

export const PatientSettings = ({ user, onOpen }) => {
  const { t } = useTranslation('settings');
  const cityChoice = useCityChoice();
  const appLock = useAppLockSwitch();
  const { data: operator } = useOperatorQuery();

  return (
    <>
      <Card isList title={t('account')}>
        <Row icon="family" title={t('family')} onPress={() => onOpen(SCREENS.family)} />
        <Row
          icon="place"
          title={t('yourCity')}
          trailing={cityChoice.city?.name}
          onPress={cityChoice.open}
        />
        <Row
          icon="home"
          title={t('medicines:addresses.title')}
          onPress={() => onOpen(SCREENS.addresses)}
        />
        {(operator?.sendsMail || user.email) && (
          <Row
            icon="email"
            title={t('email.title')}
            subtitle={user.email ?? t('email.optional')}
            onPress={() => onOpen(SCREENS.email)}
          />
        )}
        <Row
          icon="notices"
          title={t('notifications.title')}
          onPress={() => onOpen(SCREENS.notificationChoices)}
        />
      </Card>
      <Card isList title={t('privacy')}>
        <ToggleRow icon="fingerprint" title={t('appLock')} {...appLock} />
        <Row
          icon="delete"
          title={t('deletion.title')}
          trailing={
            user.deletionRequestedAt && <StatusTag tone="warn" label={t('deletion.requested')} />
          }
          onPress={() => onOpen(SCREENS.deletion)}
        />
      </Card>
      <CitySheet choice={cityChoice} />
    </>
  );
};
