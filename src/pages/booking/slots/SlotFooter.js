import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { canChange } from '../../../../rules/appointments';
import { useFormat } from '../../../localization/useFormat';
import { Button } from '../../../widgets/Button';
import { ConfirmSheet } from '../../../widgets/ConfirmSheet';
import { ProblemCard } from '../../../widgets/ProblemCard';
import { useIsOnline } from '../../../widgets/useIsOnline';

/**
 * The button that takes the chosen slot, under any refusal and its children. Once `prepare` has said
 * to go on, it warns of a slot that is too soon to be changed afterwards, unless a checkout will.
 */
export const SlotFooter = ({
  choice: { slot, now },
  labelKey,
  problem,
  prepare,
  hasCheckout,
  onTake,
  children,
}) => {
  const { t } = useTranslation('booking');
  const format = useFormat();
  const isOnline = useIsOnline();
  const [soonSlot, setSoonSlot] = useState(null);
  const moment = slot && format.dayAndTime(slot.start);

  const press = async () => {
    if (prepare && !(await prepare())) return;
    if (hasCheckout || canChange(slot, now)) await onTake(slot);
    else setSoonSlot(slot);
  };

  const takeAnyway = async () => {
    await onTake(soonSlot);
    setSoonSlot(null);
  };

  return (
    <>
      <ProblemCard problem={problem} />
      {children}
      <Button
        kind="filled"
        label={slot ? t(labelKey, { moment }) : t('slots.choose')}
        disabled={!slot || !isOnline}
        onPress={press}
      />
      {soonSlot && (
        <ConfirmSheet
          title={t('soon.title')}
          text={t('soon.text')}
          confirmLabel={t('soon.confirm')}
          onConfirm={takeAnyway}
          onClose={() => setSoonSlot(null)}
        />
      )}
    </>
  );
};
