import { useTranslation } from 'react-i18next';

import { useOtherApps } from '../../hooks/useOtherApps';
import { formatRupees } from '../../localization/formatRupees';
import { useFormat } from '../../localization/useFormat';
import { addressOf } from '../../utilities/addressOf';
import { dotted } from '../../utilities/dotted';
import { AppointmentStatus } from '../../widgets/AppointmentStatus';
import { Button } from '../../widgets/Button';
import { Facts } from '../../widgets/Facts';
import { Inline, Stack } from '../../widgets/Layout';
import { Text } from '../../widgets/Text';
import { TwoLines } from '../../widgets/TwoLines';

export const VisitFacts = ({ visit, now }) => {
  const { t } = useTranslation('concierge');
  const format = useFormat();
  const { dial, showTheWay } = useOtherApps();
  const { partner, patientPhone, contactName, contactPhone } = visit;
  const phone = patientPhone ?? contactPhone;

  const when = (
    <Inline wrap>
      <Text bold>{format.moment(visit.start, now)}</Text>
      <AppointmentStatus status={visit.status} />
    </Inline>
  );

  return (
    <Stack gap="medium" padding="medium">
      <Facts
        facts={[
          { label: t('common:labels.when'), value: when },
          {
            label: t('facts.where'),
            value: <TwoLines bold={false} title={partner.name} subtitle={addressOf(partner)} />,
          },
          { label: t('common:labels.doctor'), value: visit.doctorName },
          patientPhone && { label: t('common:labels.phone'), value: format.phone(patientPhone) },
          contactPhone && {
            label: t('facts.family'),
            value: dotted(contactName, format.phone(contactPhone)),
          },
          {
            label: t('common:labels.amount'),
            value: t('appointments:facts.atDesk', { amount: formatRupees(visit.pricePaise) }),
          },
        ]}
      />
      <Inline align="stretch">
        {phone && <Button grow icon="call" label={t('call')} onPress={() => dial(phone)} />}
        <Button
          grow
          icon="directions"
          label={t('directions')}
          onPress={() => showTheWay(partner)}
        />
      </Inline>
    </Stack>
  );
};
