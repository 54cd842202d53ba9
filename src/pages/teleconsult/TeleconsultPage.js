import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDoctorsInfiniteQuery, useSpecialtiesQuery } from '../../api/doctors';
import { useFormat } from '../../localization/useFormat';
import { SCREENS } from '../../screenNames';
import { AppFrame } from '../../widgets/AppFrame';
import { Button } from '../../widgets/Button';
import { DoctorCard } from '../../widgets/DoctorCard';
import { EmergencyNote } from '../../widgets/EmergencyNote';
import { EmptyState } from '../../widgets/EmptyState';
import { FilterChips } from '../../widgets/FilterChips';
import { PagedList } from '../../widgets/PagedList';
import { Heading } from '../../widgets/Text';
import { useItems } from '../../widgets/useItems';
import { useNow } from '../../widgets/useNow';
import { ConsultNow } from './ConsultNow';
import { UnpaidHold } from './UnpaidHold';

const Specialties = ({ chosen, onChange }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { data: specialties = [] } = useSpecialtiesQuery({ mode: 'tele' });
  const options = [
    { value: undefined, label: t('all') },
    ...specialties.map(({ name }) => ({ value: name, label: format.specialty(name) })),
  ];

  return <FilterChips options={options} value={chosen} onChange={onChange} />;
};

/** Doctors of every city who give teleconsults: those free this minute, then all by their slots. */
export const TeleconsultPage = ({ navigation, route }) => {
  const { t } = useTranslation('teleconsult');
  const now = useNow();
  const memberId = route.params?.memberId;
  const [specialty, setSpecialty] = useState();
  const doctors = useDoctorsInfiniteQuery({ mode: 'tele', specialty });
  const count = useItems(doctors)?.length;
  const open = (screen, known) =>
    navigation.navigate(screen, { doctorId: known.id, known, memberId, mode: 'video' });

  const header = count !== 0 && (
    <>
      <UnpaidHold now={now} />
      <ConsultNow
        specialty={specialty}
        onPick={doctor => open(SCREENS.teleconsultCheckout, doctor)}
      />
      <EmergencyNote isCentred />
      {count > 0 && <Heading variant="h3">{t('later')}</Heading>}
    </>
  );
  const empty = (
    <EmptyState icon="video" title={t('none.title')} text={t('none.text')}>
      <Button
        kind="filled"
        label={t('none.visit')}
        onPress={() => navigation.replace(SCREENS.doctors, { memberId })}
      />
    </EmptyState>
  );

  return (
    <AppFrame
      title={t('title')}
      toolbar={<Specialties chosen={specialty} onChange={setSpecialty} />}
    >
      <PagedList
        query={doctors}
        header={header}
        empty={empty}
        renderItem={doctor => (
          <DoctorCard
            doctor={doctor}
            mode="tele"
            now={now}
            onPress={() => open(SCREENS.doctor, doctor)}
          />
        )}
      />
    </AppFrame>
  );
};
