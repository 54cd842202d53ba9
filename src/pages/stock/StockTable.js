import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { isCounterOnly } from '../../../rules/medicines';
import { useOfferSwitch } from '../../hooks/useOfferSwitch';
import { formatRupees } from '../../localization/formatRupees';
import { contentsOf } from '../../utilities/contentsOf';
import { Inline, Stack } from '../../widgets/Layout';
import { MedicineName } from '../../widgets/MedicineName';
import { OfferSwitch } from '../../widgets/OfferSwitch';
import { PagedTable } from '../../widgets/PagedTable';
import { Meta } from '../../widgets/Text';
import { MrpButton } from './MrpButton';
import { StockSwitch } from './StockSwitch';

/** The stock on a tablet. */
export const StockTable = ({ query, filter, empty, onPrice }) => {
  const { t } = useTranslation('medicines');
  const offer = useOfferSwitch();
  const nameOf = row => (
    <Stack style={styles.name}>
      <MedicineName medicine={row} bold />
      <Meta>{isCounterOnly(row) && t('sale.counter_only')}</Meta>
    </Stack>
  );
  const columns = [
    { title: t('stock.medicine'), cell: nameOf },
    { title: t('stock.contents'), cell: contentsOf },
    {
      title: t('stock.catalogueMrp'),
      width: 130,
      isNumber: true,
      cell: row => formatRupees(row.catalogueMrpPaise),
    },
    {
      title: t('stock.printedMrp'),
      width: 150,
      isNumber: true,
      cell: row => <MrpButton row={row} onPress={onPrice} />,
    },
    { title: t('stock.title'), width: 170, isNumber: true, cell: row => <StockSwitch row={row} /> },
  ];

  return (
    <Stack grow gap="medium" padding="large">
      <Inline gap="large">
        <Stack grow>{filter}</Stack>
        <Stack grow>
          <OfferSwitch {...offer} />
        </Stack>
      </Inline>
      <PagedTable query={query} columns={columns} empty={empty} />
    </Stack>
  );
};

const styles = StyleSheet.create({ name: { alignSelf: 'stretch' } });
