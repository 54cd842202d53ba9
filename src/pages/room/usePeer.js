import { useTranslation } from 'react-i18next';

import { useFormat } from '../../localization/useFormat';
import { dotted } from '../../utilities/dotted';

/** How the room names whoever is at the other end: `{ name, shortName, about, registration? }`. */
export const usePeer = ({ doctor, member, start }, isDoctor) => {
  const { t } = useTranslation('teleconsult');
  const format = useFormat();

  if (isDoctor) {
    const name = member?.name;
    return {
      name: name ?? t('common:labels.patient'),
      shortName: name ? format.firstName(member) : t('common:labels.patient'),
      about: member && format.ageAndSex(member, start),
    };
  }
  return {
    name: doctor.name,
    shortName: doctor.name,
    about: dotted(
      format.specialty(doctor.specialty),
      member?.name && t('appointments:forMember', { name: format.firstName(member) })
    ),
    registration: t('booking:doctor.registration', { number: doctor.registrationNo }),
  };
};
