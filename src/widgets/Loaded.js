import { useTranslation } from 'react-i18next';

import { shownData } from '../utilities/shownData';
import { EmptyState } from './EmptyState';
import { ProblemCard } from './ProblemCard';
import { Skeleton } from './Skeleton';
import { useIsOnline } from './useIsOnline';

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
