import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { usePatientChoice } from '../../../hooks/usePatientChoice';
import { formatRupees } from '../../../localization/formatRupees';
import { SCREENS } from '../../../screenNames';
import { AppFrame } from '../../../widgets/AppFrame';
import { Button } from '../../../widgets/Button';
import { DoctorHeading } from '../../../widgets/DoctorHeading';
import { EmergencyNote } from '../../../widgets/EmergencyNote';
import { PageScroll } from '../../../widgets/PageScroll';
import { StatusTag } from '../../../widgets/StatusTag';
import { useIsOnline } from '../../../widgets/useIsOnline';
import { SlotFooter } from '../slots/SlotFooter';
import { SlotPicker } from '../slots/SlotPicker';
import { useSlotChoice } from '../slots/useSlotChoice';
import { TermsLine } from '../TermsLine';
import { useVisitBooking } from '../useVisitBooking';
import { Whereabouts } from '../Whereabouts';
import { ModeChoice, modesOffered } from './ModeChoice';

/** A doctor's profile and slots. A visit is booked here; a call goes on to its checkout. */
export const DoctorBooking = ({ doctor, memberId, firstMode, date }) => {
  const { t } = useTranslation('booking');
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { id: doctorId, feePaise, teleFeePaise, cashbackPaise } = doctor;

  const modes = modesOffered(doctor);
  const [wantedMode, setWantedMode] = useState(firstMode);
  const mode = modes.includes(wantedMode) ? wantedMode : modes[0];
  const isVisit = mode === 'in_person';

  const choice = useSlotChoice({ ownerType: 'doctor', ownerId: doctorId, mode }, date);
  const patient = usePatientChoice({ memberId, offersCity: isVisit });
  const terms = { pricePaise: feePaise, cashbackPaise };
  const visit = useVisitBooking({ choice, patient, terms, searchScreen: SCREENS.doctors });
  const checkOut = slot => {
    choice.pickSlot(null);
    navigation.navigate(SCREENS.teleconsultCheckout, {
      doctorId,
      known: doctor,
      slot,
      mode,
      memberId: patient.member?.id,
    });
  };

  const toolbar = (
    <>
      <DoctorHeading doctor={doctor} now={choice.now} />
      <ModeChoice
        doctor={doctor}
        mode={mode}
        onChange={picked => {
          setWantedMode(picked);
          choice.pickSlot(null);
        }}
      />
    </>
  );
  const footer = isVisit ? (
    <SlotFooter choice={choice} {...visit}>
      <TermsLine
        cost={t('book.nothingNow')}
        perk={
          doctor.partner.offer ? (
            cashbackPaise > 0 && t('cashback', { amount: formatRupees(cashbackPaise) })
          ) : (
            <StatusTag tone="warn" label={t('common:price.offerUnavailable')} />
          )
        }
        patient={patient}
      />
    </SlotFooter>
  ) : (
    <SlotFooter hasCheckout choice={choice} labelKey="doctor.continueWith" onTake={checkOut}>
      <TermsLine
        cost={t('doctor.payNext', { amount: formatRupees(teleFeePaise) })}
        perk={t('doctor.private')}
        patient={patient}
      />
    </SlotFooter>
  );

  return (
    <AppFrame title={t('doctor.title')} toolbar={toolbar} footer={footer}>
      <PageScroll>
        {isVisit ? <Whereabouts place={doctor.partner} /> : <EmergencyNote />}
        {!isVisit && doctor.availableNow && (
          <Button
            icon="instant"
            label={t('doctor.consultNow')}
            disabled={!isOnline}
            onPress={checkOut}
          />
        )}
        <SlotPicker choice={choice} />
      </PageScroll>
    </AppFrame>
  );
};
