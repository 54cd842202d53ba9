import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDoctorsInfiniteQuery, useSpecialtiesQuery } from '../../api/doctors';
import { useNow } from '../../hooks/useNow';
import { useFormat } from '../../localization/useFormat';
import { SCREENS } from '../../screenNames';
import { AppFrame } from '../../widgets/AppFrame';
import { Button } from '../../widgets/Button';
import { Chip, SideScroll } from '../../widgets/Chip';
import { DoctorCard } from '../../widgets/DoctorCard';
import { EmergencyNote } from '../../widgets/EmergencyNote';
import { EmptyState } from '../../widgets/EmptyState';
import { PagedList } from '../../widgets/PagedList';
import { Text } from '../../widgets/Text';
import { useItems } from '../../widgets/useItems';
import { ConsultNow } from './ConsultNow';
import { UnpaidHold } from './UnpaidHold';

const Specialties = ({ chosen, onChange }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { data: specialties = [] } = useSpecialtiesQuery({ mode: 'tele' });
  return (
    <SideScroll>
      <Chip label={t('all')} isSelected={!chosen} onPress={() => onChange(undefined)} />
      {specialties.map(({ name }) => (
        <Chip
          key={name}
          label={format.specialty(name)}
          isSelected={name === chosen}
          onPress={() => onChange(name)}
        />
      ))}
    </SideScroll>
  );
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
      {count > 0 && (
        <Text variant="h3" role="heading" aria-level={2}>
          {t('later')}
        </Text>
      )}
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
