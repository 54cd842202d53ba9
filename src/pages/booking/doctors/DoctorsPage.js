import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDoctorsInfiniteQuery } from '../../../api/doctors';
import { useCityChoice } from '../../../hooks/useCityChoice';
import { useSettled } from '../../../hooks/useSettled';
import { SCREENS } from '../../../screenNames';
import { AppFrame } from '../../../widgets/AppFrame';
import { Button } from '../../../widgets/Button';
import { CityPage } from '../../../widgets/CityPage';
import { DoctorCard } from '../../../widgets/DoctorCard';
import { EmptyState } from '../../../widgets/EmptyState';
import { SearchField } from '../../../widgets/SearchField';
import { useNow } from '../../../widgets/useNow';
import { useOrigin } from '../useOrigin';
import { DoctorFilters } from './DoctorFilters';
import { DoctorResults } from './DoctorResults';

const UNFILTERED = { text: '', specialty: undefined, date: undefined };

const NoDoctors = ({ filters: { text, specialty, date, mode }, onChange }) => {
  const { t } = useTranslation('booking', { keyPrefix: 'search' });
  const isFiltered = Boolean(text || specialty || date);
  return (
    <EmptyState icon="doctor" title={t('none')} text={t(isFiltered ? 'noneFiltered' : 'noneYet')}>
      {isFiltered && <Button label={t('clear')} onPress={() => onChange(UNFILTERED)} />}
      {mode === 'in_person' && (
        <Button
          kind="link"
          icon="video"
          label={t('tryTele')}
          onPress={() => onChange({ mode: 'tele' })}
        />
      )}
    </EmptyState>
  );
};

export const DoctorsPage = ({ navigation, route }) => {
  const { t } = useTranslation('booking', { keyPrefix: 'search' });
  const now = useNow();
  const cityChoice = useCityChoice();
  const origin = useOrigin(cityChoice);
  const { memberId, specialty, mode = 'in_person' } = route.params ?? {};
  const [filters, setFilters] = useState({ ...UNFILTERED, specialty, mode });
  const change = changes => setFilters({ ...filters, ...changes });

  const { text, ...chosen } = filters;
  const q = useSettled(text.trim());
  const needsCity = !origin.cityId && filters.mode === 'in_person';
  const query = useDoctorsInfiniteQuery({ ...origin, ...chosen, q }, { skip: needsCity });

  const open = doctor =>
    navigation.navigate(SCREENS.doctor, {
      doctorId: doctor.id,
      known: doctor,
      memberId,
      date: filters.date,
      mode: doctor.nextSlot?.mode ?? (filters.mode === 'tele' ? 'video' : 'in_person'),
    });

  if (needsCity) return <CityPage title={t('title')} choice={cityChoice} />;
  return (
    <AppFrame
      title={t('title')}
      toolbar={
        <DoctorFilters filters={filters} cityChoice={cityChoice} now={now} onChange={change} />
      }
    >
      <DoctorResults
        query={query}
        mode={filters.mode}
        header={
          <SearchField
            label={t('label')}
            value={text}
            onChange={typed => change({ text: typed })}
          />
        }
        empty={<NoDoctors filters={filters} onChange={change} />}
        renderItem={doctor => (
          <DoctorCard doctor={doctor} mode={filters.mode} now={now} onPress={() => open(doctor)} />
        )}
      />
    </AppFrame>
  );
};
