import { useTranslation } from 'react-i18next';

import { ageAt } from '../../../rules/time';
import { useFormat } from '../../localization/useFormat';
import { useSpecialtyName } from '../../localization/useSpecialtyName';
import { dotted } from '../../utilities/dotted';

/** How the room names whoever is at the other end: `{ name, shortName, about, registration? }`. */
export const usePeer = ({ doctor, member, start }, isDoctor) => {
  const { t } = useTranslation('teleconsult');
  const format = useFormat();
  const specialtyName = useSpecialtyName();

  if (isDoctor) {
    const { name, dob, sex } = member ?? {};
    return {
      name: name ?? t('doctorConsole:patient'),
      shortName: name ? format.firstName(member) : t('doctorConsole:patient'),
      about: dotted(
        dob && t('doctorConsole:years', { count: ageAt(dob, start) }),
        sex && t(`common:sexes.${sex}`)
      ),
    };
  }
  return {
    name: doctor.name,
    shortName: doctor.name,
    about: dotted(
      specialtyName(doctor.specialty),
      member?.name && t('room.for', { name: format.firstName(member) })
    ),
    registration: t('booking:doctor.registration', { number: doctor.registrationNo }),
  };
};
