import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../widgets/EmptyState';

/** An empty table, which is either a search that found nothing or the named list. */
export const NothingHere = ({ list, icon, q }) => {
  const { t } = useTranslation('desk', { keyPrefix: `empty.${q ? 'search' : list}` });
  return <EmptyState icon={q ? 'search' : icon} title={t('title')} text={t('text')} />;
};
