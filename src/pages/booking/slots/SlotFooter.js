import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { canChange } from '../../../../rules/appointments';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useFormat } from '../../../localization/useFormat';
import { Button } from '../../../widgets/Button';
import { ConfirmSheet } from '../../../widgets/ConfirmSheet';
import { ProblemCard } from '../../../widgets/ProblemCard';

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
  const [isWarning, setIsWarning] = useState(false);
  const moment = slot && `${format.day(slot.start)}, ${format.time(slot.start)}`;

  const press = async () => {
    if (prepare && !(await prepare())) return;
    if (hasCheckout || canChange(slot, now)) await onTake(slot);
    else setIsWarning(true);
  };

  const takeAnyway = async () => {
    await onTake(slot);
    setIsWarning(false);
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
      {isWarning && (
        <ConfirmSheet
          title={t('soon.title')}
          text={t('soon.text')}
          confirmLabel={t('soon.confirm')}
          onConfirm={takeAnyway}
          onClose={() => setIsWarning(false)}
        />
      )}
    </>
  );
};
