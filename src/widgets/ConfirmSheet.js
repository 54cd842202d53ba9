import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { Inline } from './Layout';
import { ProblemCard } from './ProblemCard';
import { Sheet } from './Sheet';
import { TextOr } from './Text';

/** Asks before something that matters. It stays open, showing `problem`, until its owner unmounts it. */
export const ConfirmSheet = ({
  title,
  text,
  confirmLabel,
  cancelLabel,
  isDestructive,
  problem,
  onConfirm,
  onClose,
  children,
}) => {
  const { t } = useTranslation();
  const footer = (
    <>
      <ProblemCard problem={problem} />
      <Inline>
        <Button grow kind="quiet" label={cancelLabel ?? t('goBack')} onPress={onClose} />
        <Button
          grow
          kind={isDestructive ? 'danger' : 'filled'}
          label={confirmLabel}
          onPress={onConfirm}
        />
      </Inline>
    </>
  );
  return (
    <Sheet title={title} footer={footer} onClose={onClose}>
      <TextOr variant="bodyLarge">{text}</TextOr>
      {children}
    </Sheet>
  );
};
