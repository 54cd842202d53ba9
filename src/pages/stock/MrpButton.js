import { useTranslation } from 'react-i18next';

import { formatRupees } from '../../localization/formatRupees';
import { Button } from '../../widgets/Button';
import { useIsOnline } from '../../widgets/useIsOnline';

/** The printed MRP, to change. `isNamed` says so where no column heading does. */
export const MrpButton = ({ row, isNamed, onPress }) => {
  const { t } = useTranslation('medicines');
  const amount = formatRupees(row.mrpPaise);
  return (
    <Button
      kind="link"
      icon="edit"
      label={isNamed ? `${t('common:price.mrp')} ${amount}` : amount}
      aria-label={t('stock.editMrp', { amount, name: row.name })}
      disabled={!useIsOnline()}
      onPress={() => onPress(row)}
    />
  );
};
