import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../hooks/useIsOnline';
import { Toggle } from '../../widgets/Toggle';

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
