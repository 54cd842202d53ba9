import { useTranslation } from 'react-i18next';

import { useOperatorQuery } from '../../api/operator';
import { useFormat } from '../../localization/useFormat';
import { useServices } from '../../services/ServicesContext';
import { Card } from '../../widgets/Card';
import { Loaded } from '../../widgets/Loaded';
import { Row } from '../../widgets/Row';
import { Meta } from '../../widgets/Text';

/** The operator, and whichever ways to reach them they have set. */
export const Contacts = () => {
  const { t } = useTranslation('legal', { keyPrefix: 'support' });
  const format = useFormat();
  const { device } = useServices();
  const opening = (scheme, address) => address && (() => device.openLink(`${scheme}:${address}`));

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
              onPress={opening('tel', supportPhone)}
            />
          )}
          {supportEmail && (
            <Row
              icon="email"
              title={t('write')}
              subtitle={supportEmail}
              onPress={opening('mailto', supportEmail)}
            />
          )}
          {(grievanceOfficer || grievanceEmail) && (
            <Row
              icon="shield"
              title={t('grievance')}
              subtitle={grievanceOfficer}
              onPress={opening('mailto', grievanceEmail)}
            >
              <Meta>{grievanceEmail}</Meta>
            </Row>
          )}
        </Card>
      )}
    </Loaded>
  );
};
