import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useConciergeVisitsInfiniteQuery } from '../../api/concierge';
import { usePolling } from '../../hooks/usePolling';
import { useRefreshOnReturn } from '../../hooks/useRefreshOnReturn';
import { EmptyState } from '../../widgets/EmptyState';
import { PagedTable } from '../../widgets/PagedTable';
import { SplitView } from '../../widgets/SplitView';
import { useItems } from '../../widgets/useItems';
import { useNow } from '../../widgets/useNow';
import { useVisitColumns } from './useVisitColumns';
import { VisitPane } from './VisitPane';

const ICONS = { mine: 'tasks', done: 'checkAll', queue: 'queue' };

/** One list of visits, under its children, with the chosen visit beside it. */
export const Visits = ({ view, children }) => {
  const { t } = useTranslation('concierge');
  const now = useNow();
  const query = useConciergeVisitsInfiniteQuery({ view }, usePolling());
  useRefreshOnReturn(query);
  const columns = useVisitColumns(now);
  const [{ id, changed }, choose] = useState({});

  // A visit that the agent has just finished or taken leaves the list, but stays open beside it.
  const listed = useItems(query)?.find(each => each.id === id);
  const visit = changed ? { ...changed, ...listed, tasks: changed.tasks } : listed;
  const showChanged = answer =>
    choose(chosen => (chosen.id === answer.id ? { ...chosen, changed: answer } : chosen));

  return (
    <SplitView
      detail={
        visit && (
          <VisitPane
            key={id}
            visit={visit}
            now={now}
            onChanged={showChanged}
            onClose={() => choose({})}
          />
        )
      }
      hint={{ icon: 'concierge', title: t('hint.title'), text: t('hint.text') }}
    >
      {children}
      <PagedTable
        query={query}
        columns={columns}
        selectedId={id}
        onSelect={row => choose({ id: row.id })}
        empty={
          <EmptyState
            icon={ICONS[view]}
            title={t(`empty.${view}.title`)}
            text={t(`empty.${view}.text`)}
          />
        }
      />
    </SplitView>
  );
};
