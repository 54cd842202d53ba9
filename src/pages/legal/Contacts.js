import { useTranslation } from 'react-i18next';

import { useOperatorQuery } from '../../api/operator';
import { useOtherApps } from '../../hooks/useOtherApps';
import { useFormat } from '../../localization/useFormat';
import { Card } from '../../widgets/Card';
import { Loaded } from '../../widgets/Loaded';
import { Row } from '../../widgets/Row';
import { Meta } from '../../widgets/Text';

/** The operator, and whichever ways to reach them they have set. */
export const Contacts = () => {
  const { t } = useTranslation('legal', { keyPrefix: 'support' });
  const format = useFormat();
  const { dial, writeTo } = useOtherApps();

  return (
    <Loaded query={useOperatorQuery()}>
      {({ operatorName, supportPhone, supportEmail, grievanceOfficer, grievanceEmail }) => (
        <Card isList title={t('contact')}>
          <Row icon="hospital" title={t('runBy')} subtitle={operatorName} />
          {supportPhone && (
            <Row
              icon="call"
              title={t('call')}
              subtitle={format.phone(supportPhone)}
              onPress={() => dial(supportPhone)}
            />
          )}
          {supportEmail && (
            <Row
              icon="email"
              title={t('write')}
              subtitle={supportEmail}
              onPress={() => writeTo(supportEmail)}
            />
          )}
          {(grievanceOfficer || grievanceEmail) && (
            <Row
              icon="shield"
              title={t('grievance')}
              subtitle={grievanceOfficer}
              onPress={grievanceEmail && (() => writeTo(grievanceEmail))}
            >
              <Meta>{grievanceEmail}</Meta>
            </Row>
          )}
        </Card>
      )}
    </Loaded>
  );
};
