import { useTranslation } from 'react-i18next';

import { CityOptions } from './CityOptions';
import { Sheet } from './Sheet';

/** The picker of a `useCityChoice`, shown after its `open()`. */
export const CitySheet = ({ choice }) => {
  const { t } = useTranslation();
  if (!choice.isOpen) return null;
  return (
    <Sheet title={t('city.choose')} onClose={choice.close}>
      <CityOptions choice={choice} />
    </Sheet>
  );
};
