import { useTranslation } from 'react-i18next';

import { useFormat } from '../localization/useFormat';
import { Button } from './Button';
import { Callout } from './Callout';
import { useAnnouncement } from './useAnnouncement';

/** What went wrong, in the user's language. Draws nothing without a `problem`. */
export const ProblemCard = ({ problem, title, onRetry }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const text = problem && format.problem(problem);
  useAnnouncement(text);
  if (!problem) return null;

  return (
    <Callout role="alert" tone="danger" icon="error" title={title} text={text}>
      {onRetry && <Button kind="danger" label={t('retry')} onPress={onRetry} />}
    </Callout>
  );
};
