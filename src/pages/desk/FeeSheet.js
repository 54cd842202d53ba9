import { useTranslation } from 'react-i18next';

import { isTeleFee, readPrice } from '../../../rules/fees';
import { useSetFeesMutation } from '../../api/partner';
import { useSubmit } from '../../hooks/useSubmit';
import { FormSheet } from '../../widgets/FormSheet';
import { Note } from '../../widgets/Note';
import { RupeeField } from '../../widgets/RupeeField';
import { useForm } from '../../widgets/useForm';
import { asTyped, PRICE_LIMITS } from './typedPrices';

const feesOf = ({ fee, teleFee }) => ({
  feePaise: readPrice(fee),
  teleFeePaise: readPrice(teleFee.trim() || '0'),
});

export const FeeSheet = ({ doctor, onClose }) => {
  const { t } = useTranslation('desk');
  const { submit, problem } = useSubmit(useSetFeesMutation(), onClose);
  const stored = { fee: asTyped(doctor.feePaise), teleFee: asTyped(doctor.teleFeePaise || null) };
  const form = useForm(stored, values => {
    const { feePaise, teleFeePaise } = feesOf(values);
    return {
      fee: feePaise === null && t('badAmount', PRICE_LIMITS),
      teleFee:
        (teleFeePaise === null || !isTeleFee(teleFeePaise)) && t('fees.badTele', PRICE_LIMITS),
    };
  });

  const save = values => submit({ id: doctor.id, ...feesOf(values) });

  return (
    <FormSheet title={doctor.name} form={form} problem={problem} onSave={save} onClose={onClose}>
      <RupeeField label={t('fees.visit')} {...form.field('fee')} />
      <RupeeField
        label={t('fees.tele')}
        hint={t('fees.teleHint')}

        {...form.field('teleFee')}
      />
      <Note text={t('priceStays')} />
    </FormSheet>
  );
};
