import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { offerWhen } from '../../../rules/cart';
import { isCounterOnly, isOrderable } from '../../../rules/medicines';
import { spacing } from '../../globalStyles';
import { formatRupees } from '../../localization/formatRupees';
import { SCREENS } from '../../screenNames';
import { contentsOf } from '../../utilities/contentsOf';
import { Button } from '../../widgets/Button';
import { Card, Strip } from '../../widgets/Card';
import { Icon } from '../../widgets/Icon';
import { Inline, Stack } from '../../widgets/Layout';
import { MedicineName } from '../../widgets/MedicineName';
import { Price } from '../../widgets/Price';
import { StatusTag } from '../../widgets/StatusTag';
import { Tap } from '../../widgets/Tap';
import { Meta, Text } from '../../widgets/Text';
import { useIsOnline } from '../../widgets/useIsOnline';
import { MonthlyToggle } from './MonthlyToggle';
import { PackStepper } from './PackStepper';
import { otherOffers, OtherPrices, Sellers } from './Sellers';
import { useCartLine } from './useCartLine';

const MonthlyStrip = ({ offer, line, onChange }) => {
  const { t } = useTranslation('medicines');
  const { pricePaise, discountPct: percent } = offerWhen(offer, true);
  return (
    <Strip style={styles.strip}>
      <Icon name="monthly" size={20} color="muted" />
      <Text grow>
        {t('monthly.price', { price: formatRupees(pricePaise) })}
        <Meta bold color="success">
          {percent > 0 && ` · ${t('common:price.percentOff', { percent })}`}
        </Meta>
      </Text>
      <MonthlyToggle line={line} onChange={onChange} />
    </Strip>
  );
};

const Buying = ({ medicine: { name, offers }, line, onChange }) => {
  const { t } = useTranslation('medicines');
  const isOnline = useIsOnline();
  const offer = offerWhen(offers[0], line?.monthly);
  return (
    <>
      <Price
        paise={offer.pricePaise}
        listedPaise={offer.mrpPaise}
        discountPct={offer.discountPct}
      />
      {line ? (
        <PackStepper line={line} onChange={onChange} />
      ) : (
        <Button
          icon="add"
          label={t('common:add')}
          aria-label={t('cart.add', { name })}
          disabled={!isOnline}
          style={styles.add}
          onPress={() => onChange({ qty: 1 })}
        />
      )}
    </>
  );
};

/** A search result. It is drawn again only when its own line changes, so typing stays smooth. */
export const MedicineCard = memo(({ medicine }) => {
  const { t } = useTranslation('medicines');
  const navigation = useNavigation();
  const { line, change } = useCartLine(medicine);
  const canOrder = isOrderable(medicine);
  const others = otherOffers(medicine.offers).map(offer => offerWhen(offer, line?.monthly));

  return (
    <Card
      isList
      foot={
        canOrder &&
        line && <MonthlyStrip offer={medicine.offers[0]} line={line} onChange={change} />
      }
    >
      <Stack>
        <Tap
          pressedFill="zebra"
          style={styles.about}
          onPress={() =>
            navigation.navigate(SCREENS.medicine, { medicineId: medicine.id, known: medicine })
          }
        >
          <Inline align="flex-start">
            <Stack grow>
              <MedicineName medicine={medicine} variant="h3" />
              <Text color="muted">{contentsOf(medicine)}</Text>
            </Stack>
            <Icon name="forward" color="muted" />
          </Inline>
          {canOrder && <Sellers offers={medicine.offers} />}
        </Tap>
        <Inline wrap justify="space-between" style={styles.buying}>
          {canOrder ? (
            <Buying medicine={medicine} line={line} onChange={change} />
          ) : (
            <>
              <Meta>{`${t('common:price.mrp')} ${formatRupees(medicine.mrpPaise)}`}</Meta>
              <StatusTag label={t(isCounterOnly(medicine) ? 'sale.counter_only' : 'notStocked')} />
            </>
          )}
        </Inline>
      </Stack>
      {canOrder && others.length > 0 && <OtherPrices offers={others} />}
    </Card>
  );
});

const styles = StyleSheet.create({
  about: { gap: spacing.tiny, padding: spacing.medium, paddingBottom: spacing.small },
  buying: { paddingHorizontal: spacing.medium, paddingBottom: spacing.medium },
  add: { minWidth: 116 },
  strip: { paddingVertical: 0 },
});
