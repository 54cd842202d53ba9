import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ORDER_STAGES } from '../../../rules/orders';
import { useOrdersInfiniteQuery } from '../../api/orders';
import { usePolling } from '../../hooks/usePolling';
import { useRefreshOnReturn } from '../../hooks/useRefreshOnReturn';
import { useSearch } from '../../hooks/useSearch';
import { useUser } from '../../hooks/useUser';
import { withCount } from '../../utilities/withCount';
import { EmptyState } from '../../widgets/EmptyState';
import { ListTools } from '../../widgets/ListTools';
import { PagedTable } from '../../widgets/PagedTable';
import { PartnerFrame } from '../../widgets/PartnerFrame';
import { SplitView } from '../../widgets/SplitView';
import { OrderPane } from './OrderPane';
import { useOrderColumns } from './useOrderColumns';

/** The pharmacy's counter. New orders appear by themselves. */
export const OrdersPage = () => {
  const { t } = useTranslation('pharmacy');
  const { partner } = useUser();
  const [stage, setStage] = useState();
  const { search, q } = useSearch(t('search'));
  const [selectedId, setSelectedId] = useState();
  const query = useOrdersInfiniteQuery({ stage, q }, usePolling());
  useRefreshOnReturn(query);

  const counts = query.data?.pages[0].counts;
  const stages = [undefined, ...Object.keys(ORDER_STAGES)].map(value => {
    const name = value ?? 'all';
    return { value, label: withCount(t(`stages.${name}`), counts?.[name]) };
  });

  const detail = selectedId && (
    <OrderPane key={selectedId} id={selectedId} onClose={() => setSelectedId(undefined)} />
  );
  const emptyKey = `empty.${q ? 'search' : (stage ?? 'all')}`;

  return (
    <PartnerFrame partner={partner}>
      <SplitView
        detail={detail}
        hint={{ icon: 'orders', title: t('hint.title'), text: t('hint.text') }}
      >
        <ListTools
          filter={{ label: t('show'), options: stages, value: stage, onChange: setStage }}
          search={search}
        />
        <PagedTable
          query={query}
          columns={useOrderColumns()}
          selectedId={selectedId}
          onSelect={({ id }) => setSelectedId(id)}
          empty={
            <EmptyState
              icon={q ? 'search' : 'queue'}
              title={t(`${emptyKey}.title`)}
              text={t(`${emptyKey}.text`)}
            />
          }
        />
      </SplitView>
    </PartnerFrame>
  );
};
