import { useTranslation } from 'react-i18next';

import { hasStarted, isOpen } from '../../../rules/appointments';
import { formatRupees } from '../../localization/formatRupees';
import { useFormat } from '../../localization/useFormat';
import { addressOf } from '../../utilities/addressOf';
import { dotted } from '../../utilities/dotted';
import { Facts } from '../../widgets/Facts';
import { TwoLines } from '../../widgets/TwoLines';

export const AppointmentFacts = ({ appointment, now }) => {
  const { t } = useTranslation('appointments');
  const format = useFormat();
  const { kind, status, doctor, labTest, partner, member, reason, reminders } = appointment;
  const { listedPaise, pricePaise, cashbackPaise } = appointment;
  const isCall = kind === 'tele';
  const isCompleted = status === 'completed';

  const money = (key, paise) => paise > 0 && t(`facts.${key}`, { amount: formatRupees(paise) });
  const gain = { bold: true, color: 'success' };
  const deskTerms = [
    { label: t('facts.fee'), value: money('atDesk', pricePaise) },
    { label: t('facts.saving'), value: money('offListed', listedPaise - pricePaise), ...gain },
    {
      label: t('facts.cashback'),
      value: money(isCompleted ? 'earned' : 'afterVisit', cashbackPaise),
      ...gain,
    },
  ];
  const paysAtDesk = !isCall && (isOpen(appointment) || isCompleted);
  const hasReminders = reminders.length > 0 && !hasStarted(appointment, now);

  return (
    <Facts
      facts={[
        doctor && {
          label: t('common:labels.doctor'),
          value: (
            <TwoLines
              title={doctor.name}
              subtitle={dotted(
                format.specialty(doctor.specialty),
                isCall && t('booking:doctor.registration', { number: doctor.registrationNo })
              )}
            />
          ),
        },
        { label: t('common:labels.test'), value: labTest?.name, bold: true },
        !isCall && {
          label: t('facts.place'),
          value: <TwoLines bold={false} title={partner.name} subtitle={addressOf(partner)} />,
        },
        { label: t('common:labels.patient'), value: member && format.nameAndAge(member, now) },
        { label: t('common:labels.reason'), value: reason },
        isCall && { label: t('facts.fee'), value: money('paid', pricePaise) },
        ...(paysAtDesk ? deskTerms : []),
        hasReminders && {
          label: t('facts.reminders'),
          value: t('facts.before', { count: reminders.length }),
        },
      ]}
    />
  );
};
