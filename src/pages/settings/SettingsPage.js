import { useTranslation } from 'react-i18next';

import { version } from '../../../package.json';
import { useUser } from '../../hooks/useUser';
import { SCREENS } from '../../screenNames';
import { AppFrame } from '../../widgets/AppFrame';
import { Card } from '../../widgets/Card';
import { PageScroll } from '../../widgets/PageScroll';
import { Row } from '../../widgets/Row';
import { Meta } from '../../widgets/Text';
import { PatientSettings } from './PatientSettings';
import { ProfileCard } from './ProfileCard';
import { SignOut } from './SignOut';

export const SettingsPage = ({ navigation: { navigate } }) => {
  const { t } = useTranslation('settings');
  const user = useUser();

  return (
    <AppFrame title={t('title')}>
      <PageScroll>
        <ProfileCard user={user} />
        {user.role === 'patient' && <PatientSettings user={user} onOpen={navigate} />}
        <Card isList title={t('about')}>
          <Row
            icon="support"
            title={t('legal:support.title')}
            onPress={() => navigate(SCREENS.support)}
          />
          <Row
            icon="shield"
            title={t('legal:privacy.title')}
            onPress={() => navigate(SCREENS.privacy)}
          />
          <Row
            icon="document"
            title={t('legal:terms.title')}
            onPress={() => navigate(SCREENS.terms)}
          />
        </Card>
        <SignOut />
        <Meta align="center">{t('version', { version })}</Meta>
      </PageScroll>
    </AppFrame>
  );
};
