import { useTranslation } from 'react-i18next';

import { readPrice } from '../../../rules/fees';
import { useChangeStockMutation } from '../../api/stock';
import { useSubmit } from '../../hooks/useSubmit';
import { formatRupees } from '../../localization/formatRupees';
import { contentsOf } from '../../utilities/contentsOf';
import { FormSheet } from '../../widgets/FormSheet';
import { RupeeField } from '../../widgets/RupeeField';
import { Meta } from '../../widgets/Text';
import { useForm } from '../../widgets/useForm';

/** Sets the price printed on this pharmacy's packs. Pricing a medicine does not put it on sale. */
export const MrpSheet = ({ row, onClose }) => {
  const { t } = useTranslation('medicines', { keyPrefix: 'stock' });
  const { submit, problem } = useSubmit(useChangeStockMutation(), onClose);
  const { medicineId, listed, mrpPaise, catalogueMrpPaise } = row;
  const form = useForm(
    { mrp: mrpPaise === catalogueMrpPaise ? '' : (mrpPaise / 100).toFixed(2) },
    ({ mrp }) => ({
      mrp: mrp.trim() && !readPrice(mrp) && t('badMrp'),
    })
  );

  const save = ({ mrp }) =>
    submit({
      medicineId,
      mrpPaise: readPrice(mrp),
      ...(!listed && { available: false }),
    });

  return (
    <FormSheet title={row.name} form={form} problem={problem} onSave={save} onClose={onClose}>
      <Meta>{contentsOf(row)}</Meta>
      <RupeeField
        autoFocus
        label={t('printedMrp')}
        hint={t('mrpHint', { amount: formatRupees(catalogueMrpPaise) })}
        {...form.field('mrp')}
      />
    </FormSheet>
  );
};
