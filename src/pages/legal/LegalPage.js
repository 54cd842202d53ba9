import { useTranslation } from 'react-i18next';

import { AppFrame } from '../../widgets/AppFrame';
import { Card } from '../../widgets/Card';
import { PageScroll } from '../../widgets/PageScroll';
import { Text } from '../../widgets/Text';
import { Contacts } from './Contacts';

const LegalPage = ({ name }) => {
  const { t } = useTranslation('legal', { keyPrefix: name });
  return (
    <AppFrame title={t('title')}>
      <PageScroll>
        {Object.values(t('sections', { returnObjects: true })).map(({ heading, text }) => (
          <Card key={heading} title={heading}>
            <Text>{text}</Text>
          </Card>
        ))}
        <Contacts />
      </PageScroll>
    </AppFrame>
  );
};

export const PrivacyPage = () => <LegalPage name="privacy" />;

export const TermsPage = () => <LegalPage name="terms" />;
