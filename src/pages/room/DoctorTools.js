import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { usePatientNotes } from '../../hooks/usePatientNotes';
import { dotted } from '../../utilities/dotted';
import { PatientNotes } from '../../widgets/PatientNotes';
import { Sheet } from '../../widgets/Sheet';
import { useItems } from '../../widgets/useItems';
import { RoomBar } from './RoomBar';

/** The patient's notes, during a call. */
export const DoctorTools = ({ appointment }) => {
  const { t } = useTranslation('doctorConsole', { keyPrefix: 'notes' });
  const notes = usePatientNotes(appointment);
  const shares = useItems(notes.shares);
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
      {isOpen && (
        <Sheet isList title={t('title')} onClose={() => setIsOpen(false)}>
          <PatientNotes {...notes} />
        </Sheet>
      )}
    </>
  );
};
