import { useTranslation } from 'react-i18next';

import { useFormat } from '../localization/useFormat';
import { Button } from './Button';
import { Callout } from './Note';

/** What went wrong, in the user's language. Draws nothing without a `problem`. */
export const ProblemCard = ({ problem, title, onRetry }) => {
  const { t } = useTranslation();
  const format = useFormat();
  if (!problem) return null;

  return (
    <Callout
      role="alert"
      aria-live="polite"
      tone="danger"
      icon="error"
      title={title}
      text={format.problem(problem)}
    >
      {onRetry && <Button kind="danger" label={t('retry')} onPress={onRetry} />}
    </Callout>
  );
};
