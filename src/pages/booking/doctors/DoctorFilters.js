import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { openDates } from '../../../../rules/schedules';
import { useSpecialtiesQuery } from '../../../api/doctors';
import { useFormat } from '../../../localization/useFormat';
import { Chip } from '../../../widgets/Chip';
import { Inline } from '../../../widgets/Layout';
import { OptionSheet } from '../../../widgets/Options';
import { CityChip } from '../CityChip';

const Filter = ({ icon, title, values, value, labelOf, onChange }) => {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Chip
        grow
        opensList
        icon={icon}
        label={labelOf(value)}
        aria-label={`${title}, ${labelOf(value)}`}
        isSelected={Boolean(value)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={title}
          options={values.map(each => ({ value: each, label: labelOf(each) }))}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
};

/** Specialty, city, kind of visit and day. Teleconsults cover every city, so they have no city. */
export const DoctorFilters = ({
  filters: { specialty, mode, date },
  cityChoice,
  now,
  onChange,
}) => {
  const { t } = useTranslation('booking');
  const format = useFormat();
  const { data: specialties = [] } = useSpecialtiesQuery({ mode, cityId: cityChoice.cityId });

  return (
    <>
      <Inline>
        <Filter
          icon="doctor"
          title={t('search.specialty')}
          values={[undefined, ...specialties.map(({ name }) => name)]}
          value={specialty}
          labelOf={name => (name ? format.specialty(name) : t('search.anySpecialty'))}
          onChange={name => onChange({ specialty: name })}
        />
        {mode === 'in_person' && <CityChip grow choice={cityChoice} />}
      </Inline>
      <Inline>
        <Filter
          icon={mode === 'tele' ? 'video' : 'hospital'}
          title={t('doctor.mode')}
          values={['in_person', 'tele']}
          value={mode}
          labelOf={each => t(`modes.${each}`)}
          onChange={each => onChange({ mode: each })}
        />
        <Filter
          icon="calendar"
          title={t('search.date')}
          values={[undefined, ...openDates(now)]}
          value={date}
          labelOf={day => (day ? format.relativeDay(day, now) : t('search.anyDay'))}
          onChange={day => onChange({ date: day })}
        />
      </Inline>
    </>
  );
};
