import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../hooks/useIsOnline';
import { formatRupees } from '../../localization/formatRupees';
import { Button } from '../../widgets/Button';

export const MrpButton = ({ row, onPress }) => {
  const { t } = useTranslation('medicines');
  const amount = formatRupees(row.mrpPaise);
  return (
    <Button
      kind="link"
      icon="edit"
      label={amount}
      aria-label={t('stock.editMrp', { amount, name: row.name })}
      disabled={!useIsOnline()}
      onPress={() => onPress(row)}
    />
  );
};
