import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DELIVERY_STEPS } from '../../../rules/orders';
import { useMoveOrderMutation } from '../../api/orders';
import { useSettled } from '../../hooks/useSettled';
import { useSubmit } from '../../hooks/useSubmit';
import { formatRupees } from '../../localization/formatRupees';
import { Button } from '../../widgets/Button';
import { Inline } from '../../widgets/Layout';
import { ORDER_LOOKS } from '../../widgets/OrderStatus';
import { ProblemCard } from '../../widgets/ProblemCard';
import { ReasonSheet } from '../../widgets/ReasonSheet';
import { Meta } from '../../widgets/Text';
import { useIsOnline } from '../../widgets/useIsOnline';

/** The next step's button takes the last one's place, where a double tap must not reach it. */
const DOUBLE_TAP_MS = 500;

/** An open order's next step, and its way out, which refunds the customer. */
export const CounterActions = ({ order: { id, status, totalPaise } }) => {
  const { t } = useTranslation('pharmacy');
  const isOnline = useIsOnline();
  const { submit, problem } = useSubmit(useMoveOrderMutation());
  const [isEnding, setIsEnding] = useState(false);
  const isDisabled = useSettled(status, DOUBLE_TAP_MS) !== status || !isOnline;

  const next = DELIVERY_STEPS[DELIVERY_STEPS.indexOf(status) + 1];
  const end = status === 'placed' ? 'rejected' : 'cancelled';
  const refundNote = t(`ends.${end}.note`, { amount: formatRupees(totalPaise) });

  return (
    <>
      <ProblemCard problem={!isEnding && problem} />
      <Meta>{isOnline && refundNote}</Meta>
      <Inline>
        <Button
          grow
          kind="quiet"
          label={t(`moves.${end}`)}
          disabled={isDisabled}
          onPress={() => setIsEnding(true)}
        />
        <Button
          grow
          kind="filled"
          icon={ORDER_LOOKS[next].icon}
          label={t(`moves.${next}`)}
          disabled={isDisabled}
          onPress={() => submit({ id, status: next })}
        />
      </Inline>
      {isEnding && (
        <ReasonSheet
          title={t(`ends.${end}.title`)}
          text={`${refundNote} ${t('reasonIsShown')}`}
          reasons={Object.values(t(`ends.${end}.reasons`, { returnObjects: true }))}
          confirmLabel={t(`ends.${end}.confirm`)}
          problem={problem}
          onConfirm={reason => submit({ id, status: end, reason })}
          onClose={() => setIsEnding(false)}
        />
      )}
    </>
  );
};
