import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';
import { ProblemCard } from './ProblemCard';
import { Skeleton } from './Skeleton';

/**
 * What a query has to show. While it loads for a new argument, such as the next letter of a search,
 * that is the last answer. Once the server has refused it, as for a revoked share, it is nothing.
 */
export const shownData = ({ data, currentData, error }) => {
  if (!error) return data;
  return [403, 404].includes(error.status) ? undefined : currentData;
};

/** The retry banner of a failed query. Offline has the frame's bar instead. */
export const QueryProblem = ({ query: { error, refetch } }) =>
  error?.code === 'offline' ? null : <ProblemCard problem={error} onRetry={refetch} />;

/** Stands in for content that has not arrived. */
export const Awaited = ({ query: { error } }) => {
  const { t } = useTranslation('common', { keyPrefix: 'connection' });
  if (!error) return <Skeleton />;
  return (
    error.code === 'offline' && (
      <EmptyState icon="unsynced" tone="neutral" title={t('needed')} text={t('neededHint')} />
    )
  );
};

/** How every page shows a query: loading, offline or failed, and `children(data)` once there is any. */
export const Loaded = ({ query, children }) => {
  const data = shownData(query);
  return (
    <>
      <QueryProblem query={query} />
      {data === undefined ? <Awaited query={query} /> : children(data)}
    </>
  );
};
