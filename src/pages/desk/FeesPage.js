import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { cashbackFor } from '../../../rules/pricing';
import { useOfferSwitch } from '../../hooks/useOfferSwitch';
import { formatRupees } from '../../localization/formatRupees';
import { Icon } from '../../widgets/Icon';
import { OfferSwitch } from '../../widgets/OfferSwitch';
import { Meta, Text } from '../../widgets/Text';
import { useIsTablet } from '../../widgets/useIsTablet';
import { DoctorsTable } from './DoctorsTable';
import { FeeSheet } from './FeeSheet';
import { TablePage } from './TablePage';

export const FeesPage = () => {
  const { t } = useTranslation('desk');
  const isTablet = useIsTablet();
  const offerSwitch = useOfferSwitch();
  const [doctor, setDoctor] = useState(null);

  const amounts = (name, paiseOf, color) => ({
    title: t(`columns.${name}`),
    width: isTablet ? 160 : 56,
    isNumber: true,
    cell: row =>
      paiseOf(row) > 0 ? (
        <Text variant="h4" color={color}>
          {formatRupees(paiseOf(row))}
        </Text>
      ) : (
        <Meta>{t(`fees.zero.${name}`)}</Meta>
      ),
  });
  const cashbackOf = ({ feePaise }) => cashbackFor({ feePaise, offer: offerSwitch.partner.offer });
  const columns = [
    amounts('visit', ({ feePaise }) => feePaise),
    isTablet && offerSwitch.partner && amounts('cashback', cashbackOf, 'success'),
    amounts('tele', ({ teleFeePaise }) => teleFeePaise),
    {
      width: isTablet ? 64 : 24,
      isNumber: true,
      cell: () => <Icon name="edit" color="primaryText" />,
    },
  ];

  return (
    <TablePage>
      <OfferSwitch {...offerSwitch} />
      <DoctorsTable columns={columns} onSelect={setDoctor} />
      {doctor && <FeeSheet doctor={doctor} onClose={() => setDoctor(null)} />}
    </TablePage>
  );
};
