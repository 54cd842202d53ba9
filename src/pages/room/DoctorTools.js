import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { usePatientNotes } from '../../hooks/usePatientNotes';
import { dotted } from '../../utilities/dotted';
import { useItems } from '../../widgets/PagedList';
import { PatientNotes } from '../../widgets/PatientNotes';
import { Sheet } from '../../widgets/Sheet';
import { RoomBar } from './RoomBar';

/** The patient's notes, during a call. The sheet steps aside while a record is open over the room. */
export const DoctorTools = ({ appointment }) => {
  const { t } = useTranslation('doctorConsole', { keyPrefix: 'notes' });
  const notes = usePatientNotes(appointment);
  const shares = useItems(notes.shares);
  const isFocused = useIsFocused();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <RoomBar
        icon="records"
        title={t('title')}
        text={dotted(
          appointment.member?.allergies && t('hasAllergies'),
          shares && t('count', { count: shares.length })
        )}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && isFocused && (
        <Sheet isList title={t('title')} onClose={() => setIsOpen(false)}>
          <PatientNotes {...notes} />
        </Sheet>
      )}
    </>
  );
};
