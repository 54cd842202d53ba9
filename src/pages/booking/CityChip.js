import { useTranslation } from 'react-i18next';

import { Chip } from '../../widgets/Chip';
import { CitySheet } from '../../widgets/CitySheet';

/** Names the city being searched, and changes it. `choice` is a `useCityChoice`. */
export const CityChip = ({ choice, grow }) => {
  const { t } = useTranslation('booking');
  if (!choice.city) return null;
  return (
    <>
      <Chip
        grow={grow}
        opensList
        icon="place"
        label={choice.city.name}
        aria-label={`${t('search.city')}, ${choice.city.name}`}
        onPress={choice.open}
      />
      <CitySheet choice={choice} />
    </>
  );
};
