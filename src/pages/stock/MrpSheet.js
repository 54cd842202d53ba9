import { useTranslation } from 'react-i18next';

import { MAX_PRICE_PAISE } from '../../../rules/pricing';
import { readRupees } from '../../../rules/typed';
import { useChangeStockMutation } from '../../api/stock';
import { useSubmit } from '../../hooks/useSubmit';
import { formatRupees } from '../../localization/formatRupees';
import { Field } from '../../widgets/Field';
import { FormSheet } from '../../widgets/FormSheet';
import { contentsOf } from '../../widgets/MedicineName';
import { Meta } from '../../widgets/Text';
import { useForm } from '../../widgets/useForm';

const isPrice = paise => paise > 0 && paise <= MAX_PRICE_PAISE;

/** Sets the price printed on this pharmacy's packs. Pricing a medicine does not put it on sale. */
export const MrpSheet = ({ row, onClose }) => {
  const { t } = useTranslation('medicines', { keyPrefix: 'stock' });
  const { submit, problem } = useSubmit(useChangeStockMutation());
  const { medicineId, listed, mrpPaise, catalogueMrpPaise } = row;
  const form = useForm(
    { mrp: mrpPaise === catalogueMrpPaise ? '' : (mrpPaise / 100).toFixed(2) },
    ({ mrp }) => ({
      mrp: mrp.trim() && !isPrice(readRupees(mrp)) && t('badMrp'),
    })
  );

  const save = async ({ mrp }) => {
    const { data } = await submit({
      medicineId,
      mrpPaise: readRupees(mrp),
      ...(!listed && { available: false }),
    });
    if (data) onClose();
  };

  return (
    <FormSheet title={row.name} form={form} problem={problem} onSave={save} onClose={onClose}>
      <Meta>{contentsOf(row)}</Meta>
      <Field
        autoFocus
        label={t('printedMrp')}
        hint={t('mrpHint', { amount: formatRupees(catalogueMrpPaise) })}
        leading="₹"
        inputMode="decimal"
        {...form.field('mrp')}
      />
    </FormSheet>
  );
};
