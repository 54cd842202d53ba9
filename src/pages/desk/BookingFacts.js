import { useTranslation } from 'react-i18next';

import { useFormat } from '../../localization/useFormat';
import { dotted } from '../../utilities/dotted';
import { Facts } from '../../widgets/Facts';

export const BookingFacts = ({
  booking: { start, member, contact, doctor, labTest, tasks },
  now,
}) => {
  const { t } = useTranslation('desk');
  const format = useFormat();
  const done = tasks.filter(({ status }) => status === 'done').length;

  return (
    <Facts
      facts={[
        { label: t('common:labels.when'), value: format.moment(start, now), bold: true },
        {
          label: t('common:labels.doctor'),
          value: doctor && dotted(doctor.name, format.specialty(doctor.specialty)),
        },
        { label: t('common:labels.test'), value: labTest?.name },
        member && {
          label: t('common:labels.patient'),
          value: dotted(
            format.nameAgeAndSex(member, now),
            member.phone && format.phone(member.phone)
          ),
        },
        {
          label: t('common:labels.allergies'),
          value: member?.allergies,
          color: 'danger',
          bold: true,
        },
        contact && {
          label: t('facts.contact'),
          value: dotted(member?.relation !== 'self' && contact.name, format.phone(contact.phone)),
        },
        tasks.length > 0 && {
          label: t('facts.concierge'),
          value: dotted(
            tasks.at(-1).agentName ?? t('appointments:concierge.unassigned'),
            t('concierge:progress.begun', { done, total: tasks.length })
          ),
        },
      ]}
    />
  );
};
