import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { isCounterOnly } from '../../../rules/medicines';
import { useOfferSwitch } from '../../hooks/useOfferSwitch';
import { contentsOf } from '../../utilities/contentsOf';
import { dotted } from '../../utilities/dotted';
import { Card, Strip } from '../../widgets/Card';
import { Stack } from '../../widgets/Layout';
import { MedicineName } from '../../widgets/MedicineName';
import { OfferSwitch } from '../../widgets/OfferSwitch';
import { PagedList } from '../../widgets/PagedList';
import { Meta } from '../../widgets/Text';
import { MrpButton } from './MrpButton';
import { StockSwitch } from './StockSwitch';

/** The stock on a phone. */
export const StockList = ({ query, filter, empty, onPrice }) => {
  const { t } = useTranslation('medicines');
  const offer = useOfferSwitch();

  const cardOf = row => (
    <Card
      foot={
        <Strip style={styles.strip}>
          <MrpButton isNamed row={row} onPress={onPrice} />
          <StockSwitch row={row} />
        </Strip>
      }
    >
      <Stack>
        <MedicineName medicine={row} variant="h3" />
        <Meta>{dotted(contentsOf(row), isCounterOnly(row) && t('sale.counter_only'))}</Meta>
      </Stack>
    </Card>
  );

  return (
    <PagedList
      query={query}
      header={
        <>
          <OfferSwitch {...offer} />
          {filter}
        </>
      }
      empty={empty}
      renderItem={cardOf}
    />
  );
};

const styles = StyleSheet.create({ strip: { paddingVertical: 0, paddingLeft: 0 } });
