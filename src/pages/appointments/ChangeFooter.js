import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { canChange, lastChangeAt, refusalOfMove } from '../../../rules/appointments';
import { useMoveAppointmentMutation } from '../../api/appointments';
import { useSubmit } from '../../hooks/useSubmit';
import { formatRupees } from '../../localization/formatRupees';
import { useFormat } from '../../localization/useFormat';
import { SCREENS } from '../../screenNames';
import { Button } from '../../widgets/Button';
import { ConfirmSheet } from '../../widgets/ConfirmSheet';
import { Inline } from '../../widgets/Layout';
import { Meta } from '../../widgets/Text';
import { useIsOnline } from '../../widgets/useIsOnline';

const CancelSheet = ({ appointment: { id, kind, pricePaise }, onClose }) => {
  const { t } = useTranslation('appointments', { keyPrefix: 'change' });
  const { submit, problem } = useSubmit(useMoveAppointmentMutation(), onClose);

  return (
    <ConfirmSheet
      isDestructive
      title={t('ask')}
      text={t('outcome', { context: kind, amount: formatRupees(pricePaise) })}
      confirmLabel={t('confirm')}
      cancelLabel={t('keep')}
      problem={problem}
      onConfirm={() => submit({ id, status: 'cancelled' })}
      onClose={onClose}
    />
  );
};

/** Cancel and Reschedule, under a line that says until when, or why not and whom to call. */
export const ChangeFooter = ({ appointment, now }) => {
  const { t } = useTranslation('appointments', { keyPrefix: 'change' });
  const format = useFormat();
  const { navigate } = useNavigation();
  const isOnline = useIsOnline();
  const [isAsking, setIsAsking] = useState(false);
  const { kind, instant, partner } = appointment;
  const refusal = refusalOfMove(appointment, 'cancelled', 'patient', now);

  const explanation = () => {
    const callDesk = partner && !instant && t('callDesk', { phone: format.phone(partner.phone) });
    if (refusal) return [format.problem({ code: refusal }), callDesk].filter(Boolean).join('\n');
    if (instant) return t('overdue');
    const until = lastChangeAt(appointment);
    return t('until', { time: format.time(until), day: format.dayMonth(until) });
  };

  return (
    <>
      <Meta align="center">{explanation()}</Meta>
      <Inline>
        <Button
          grow
          kind="quiet"
          label={t('cancel', { context: kind })}
          disabled={Boolean(refusal) || !isOnline}
          onPress={() => setIsAsking(true)}
        />
        {!instant && (
          <Button
            grow
            icon="reschedule"
            label={t('reschedule')}
            disabled={!canChange(appointment, now) || !isOnline}
            onPress={() => navigate(SCREENS.reschedule, { appointment })}
          />
        )}
      </Inline>
      {isAsking && <CancelSheet appointment={appointment} onClose={() => setIsAsking(false)} />}
    </>
  );
};
