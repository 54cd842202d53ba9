import { useTranslation } from 'react-i18next';

import { hasStarted } from '../../rules/appointments';
import { formatRupees } from '../localization/formatRupees';
import { useFormat } from '../localization/useFormat';
import { Callout } from './Callout';
import { ConfirmSheet } from './ConfirmSheet';
import { ReasonSheet } from './ReasonSheet';

const REASONS = {
  doctor: ['doctorAway', 'emergency', 'patientAsked'],
  tele: ['doctorAway', 'needsVisit', 'patientAsked'],
  lab: ['testUnavailable', 'closed', 'patientAsked'],
};

/** Says what ending an appointment does for the patient, before it is done. */
export const VisitMoveSheet = ({ move, appointment, now, ...rest }) => {
  const { t } = useTranslation('desk', { keyPrefix: 'moves' });
  const format = useFormat();
  const { kind, start, pricePaise, cashbackPaise } = appointment;
  const sheet = {
    title: t(`${move}.question`),
    text: t(`${move}.text`),
    confirmLabel: t(`${move}.yes`),
    ...rest,
  };

  if (move === 'noShow') return <ConfirmSheet isDestructive {...sheet} />;
  if (move === 'complete') {
    return (
      <ConfirmSheet {...sheet}>
        {cashbackPaise > 0 && (
          <Callout
            tone="success"
            icon="cashback"
            text={t('credits', { amount: formatRupees(cashbackPaise) })}
          />
        )}
        {!hasStarted(appointment, now) && (
          <Callout
            tone="warn"
            icon="clock"
            text={t('early', { when: format.moment(start, now) })}
          />
        )}
      </ConfirmSheet>
    );
  }

  const refund = kind === 'tele' ? t('refunds', { amount: formatRupees(pricePaise) }) : '';
  return (
    <ReasonSheet
      {...sheet}
      text={`${sheet.text} ${refund}`.trim()}
      reasons={REASONS[kind].map(reason => t(`reasons.${reason}`))}
    />
  );
};
