import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ORDER_STAGES } from '../../../rules/orders';
import { useOrdersInfiniteQuery } from '../../api/orders';
import { usePolling } from '../../hooks/usePolling';
import { useRefreshOnReturn } from '../../hooks/useRefreshOnReturn';
import { useSettled } from '../../hooks/useSettled';
import { useUser } from '../../hooks/useUser';
import { dotted } from '../../utilities/dotted';
import { AppFrame } from '../../widgets/AppFrame';
import { EmptyState } from '../../widgets/EmptyState';
import { ListTools } from '../../widgets/ListTools';
import { PagedTable } from '../../widgets/PagedList';
import { PageScroll } from '../../widgets/PageScroll';
import { SplitView } from '../../widgets/SplitView';
import { OrderPane } from './OrderPane';
import { useOrderColumns } from './useOrderColumns';

/** The pharmacy's counter. New orders appear by themselves. */
export const OrdersPage = () => {
  const { t } = useTranslation('pharmacy');
  const { partner } = useUser();
  const [stage, setStage] = useState();
  const [search, setSearch] = useState('');
  const [selectedId, setSelectedId] = useState();
  const q = useSettled(search.trim());
  const query = useOrdersInfiniteQuery({ stage, q }, usePolling());
  useRefreshOnReturn(query);

  const counts = query.data?.pages[0].counts;
  const stages = [undefined, ...Object.keys(ORDER_STAGES)].map(value => {
    const name = value ?? 'all';
    return { value, label: t(`stages.${name}`) + (counts ? ` (${counts[name]})` : '') };
  });

  // A phone's sheet would otherwise cover the prescription that was opened from it.
  const detail = useIsFocused() && selectedId && (
    <OrderPane key={selectedId} id={selectedId} onClose={() => setSelectedId(undefined)} />
  );
  const emptyKey = `empty.${q ? 'search' : (stage ?? 'all')}`;

  return (
    <AppFrame
      title={partner.name}
      subtitle={dotted(t('console'), partner.locality, partner.cityName)}
    >
      <SplitView
        detail={detail}
        hint={
          <EmptyState icon="orders" tone="info" title={t('hint.title')} text={t('hint.text')} />
        }
      >
        <ListTools
          filter={{ label: t('show'), options: stages, value: stage, onChange: setStage }}
          search={{ label: t('search'), value: search, onChange: setSearch }}
        />
        <PagedTable
          query={query}
          columns={useOrderColumns()}
          selectedId={selectedId}
          onSelect={({ id }) => setSelectedId(id)}
          empty={
            <PageScroll>
              <EmptyState
                icon={q ? 'search' : 'queue'}
                title={t(`${emptyKey}.title`)}
                text={t(`${emptyKey}.text`)}
              />
            </PageScroll>
          }
        />
      </SplitView>
    </AppFrame>
  );
};
