import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useChangeStockMutation } from '../../api/stock';
import { useSubmit } from '../../hooks/useSubmit';
import { useFormat } from '../../localization/useFormat';
import { Inline } from '../../widgets/Layout';
import { Meta } from '../../widgets/Text';
import { useToast } from '../../widgets/Toast';
import { Toggle } from '../../widgets/Toggle';
import { useIsOnline } from '../../widgets/useIsOnline';

/** Whether the pharmacy has a medicine. It moves at once, and moves back with the reason if the save fails. */
export const StockSwitch = ({ row: { medicineId, name, listed, available } }) => {
  const { t } = useTranslation('medicines');
  const format = useFormat();
  const toast = useToast();
  const { submit, isBusy } = useSubmit(useChangeStockMutation());
  const [wanted, setWanted] = useState(available);

  const change = async value => {
    if (isBusy) return;
    setWanted(value);
    const { error } = await submit({ medicineId, available: value });
    if (error) toast(format.problem(error));
  };

  const isOn = isBusy ? wanted : available;
  const whyOff = listed ? 'stock.out' : 'stock.unlisted';
  return (
    <Inline>
      <Meta color={isOn ? 'success' : 'muted'}>{t(isOn ? 'inStock' : whyOff)}</Meta>
      <Toggle
        label={t('stock.switch', { name })}
        value={isOn}
        disabled={!useIsOnline()}
        onChange={change}
      />
    </Inline>
  );
};
