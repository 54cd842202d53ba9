import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';
import { ProblemCard } from './ProblemCard';
import { Skeleton } from './Skeleton';
import { useIsOnline } from './useIsOnline';

/**
 * What a query has to show. While it loads for a new argument, such as the next letter of a search,
 * that is the last answer. Once the server has refused it, as for a revoked share, it is nothing.
 */
export const shownData = ({ data, currentData, error }) => {
  if (!error) return data;
  return [403, 404].includes(error.status) ? undefined : currentData;
};

/** A request that left before the phone knew it was offline fails as if the server were down. */
const useNeedsNetwork = error =>
  (!useIsOnline() && error?.status >= 500) || error?.code === 'offline';

/** The retry banner of a failed query. Offline has the frame's bar instead. */
export const QueryProblem = ({ query: { error, refetch } }) =>
  useNeedsNetwork(error) ? null : <ProblemCard problem={error} onRetry={refetch} />;

/** Stands in for content that has not arrived. */
export const Awaited = ({ query: { error } }) => {
  const { t } = useTranslation('common', { keyPrefix: 'connection' });
  const needsNetwork = useNeedsNetwork(error);
  if (!error) return <Skeleton />;
  return (
    needsNetwork && (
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
