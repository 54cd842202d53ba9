import { useTranslation } from 'react-i18next';

import { labPriceFor, readPrice } from '../../../rules/fees';
import { useSetLabPriceMutation } from '../../api/partner';
import { useSubmit } from '../../hooks/useSubmit';
import { formatRupees } from '../../localization/formatRupees';
import { Card, Strip } from '../../widgets/Card';
import { Field } from '../../widgets/Field';
import { FormSheet } from '../../widgets/FormSheet';
import { Inline } from '../../widgets/Layout';
import { Note } from '../../widgets/Note';
import { RupeeField } from '../../widgets/RupeeField';
import { Text } from '../../widgets/Text';
import { useToast } from '../../widgets/Toast';
import { ToggleRow } from '../../widgets/Toggle';
import { useForm } from '../../widgets/useForm';
import { asTyped, PRICE_LIMITS, readDiscount } from './typedPrices';

const valuesOf = ({ mrpPaise, discountPct, available, offer }) => ({
  mrp: asTyped(mrpPaise),
  discount: String(discountPct ?? ''),
  available: available ?? true,
  offer: offer ?? true,
});

const priceOf = ({ mrp, discount, ...switches }) => ({
  mrpPaise: readPrice(mrp),
  discountPct: readDiscount(discount),
  ...switches,
});

export const LabPriceSheet = ({ test, onClose }) => {
  const { t } = useTranslation('desk');
  const toast = useToast();
  const { submit, problem } = useSubmit(useSetLabPriceMutation(), () => {
    toast(t('prices.saved', { name: test.name }));
    onClose();
  });
  const form = useForm(valuesOf(test), ({ mrp, discount }) => ({
    mrp: !readPrice(mrp) && t('badAmount', PRICE_LIMITS),
    discount: readDiscount(discount) === null && t('prices.badDiscount', PRICE_LIMITS),
  }));
  const price = priceOf(form.values);

  const save = () => submit({ id: test.id, ...price });

  const outcome = price.mrpPaise > 0 && price.discountPct !== null && (
    <Strip title={t('prices.patientPays')}>
      <Text variant="h2">{formatRupees(labPriceFor({ ...test, ...price }))}</Text>
    </Strip>
  );

  return (
    <FormSheet title={test.name} form={form} problem={problem} onSave={save} onClose={onClose}>
      <Inline gap="medium" align="flex-start">
        <RupeeField grow label={t('amount.listed')} {...form.field('mrp')} />
        <Field
          grow
          label={t('amount.discount')}
          trailing="%"
          inputMode="numeric"
          maxLength={5}
          {...form.field('discount')}
        />
      </Inline>
      <Card isList foot={outcome}>
        <ToggleRow
          title={t('prices.available')}
          subtitle={t('prices.availableHint')}
          {...form.field('available')}
        />
        <ToggleRow
          title={t('prices.offer')}
          subtitle={t(test.offerAllowed ? 'prices.offerHint' : 'prices.offerHeldBack')}
          {...form.field('offer')}
        />
      </Card>
      <Note text={t('priceStays')} />
    </FormSheet>
  );
};
