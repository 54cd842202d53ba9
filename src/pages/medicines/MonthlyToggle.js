import { useTranslation } from 'react-i18next';

import { Toggle } from '../../widgets/Toggle';
import { useIsOnline } from '../../widgets/useIsOnline';

export const MonthlyToggle = ({ line, onChange }) => {
  const { t } = useTranslation('medicines');
  return (
    <Toggle
      label={t('monthly.label', { name: line.name })}
      value={line.monthly}
      disabled={!useIsOnline()}
      onChange={monthly => onChange({ monthly })}
    />
  );
};
