import { useTranslation } from 'react-i18next';

import { useOtherApps } from '../../hooks/useOtherApps';
import { useFormat } from '../../localization/useFormat';
import { CallRow } from '../../widgets/CallRow';
import { Card } from '../../widgets/Card';
import { Facts } from '../../widgets/Facts';
import { Stack } from '../../widgets/Layout';
import { useNow } from '../../widgets/useNow';

/** Who fills an order, for whom and where to. */
export const PharmacyFacts = ({ order: { partner, member, address } }) => {
  const { t } = useTranslation('orders');
  const format = useFormat();
  const now = useNow();
  const { dial } = useOtherApps();

  return (
    <Card isList title={partner.name}>
      <Stack padding="medium">
        <Facts
          facts={[
            { label: t('licence'), value: partner.licenceNo },
            { label: t('common:labels.patient'), value: member && format.nameAndAge(member, now) },
            { label: t('common:labels.address'), value: address },
          ]}
        />
      </Stack>
      <CallRow title={t('call')} phone={partner.phone} onDial={dial} />
    </Card>
  );
};
