import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useNoticesInfiniteQuery, useReadNoticesMutation } from '../../api/notices';
import { useRepeatOrdersQuery } from '../../api/orders';
import { useOrderAgain } from '../../hooks/useOrderAgain';
import { SCREENS } from '../../screenNames';
import { AppFrame } from '../../widgets/AppFrame';
import { EmptyState } from '../../widgets/EmptyState';
import { PagedList } from '../../widgets/PagedList';
import { useItems } from '../../widgets/useItems';
import { useNow } from '../../widgets/useNow';
import { NoticeCard } from './NoticeCard';

/** Marks what is shown as read, and gives the ids that were new, which stay marked for this visit. */
const useNewIds = notices => {
  const [readNotices] = useReadNoticesMutation();
  const [newIds, setNewIds] = useState([]);

  useEffect(() => {
    const arrived = notices?.filter(({ id, read }) => !read && !newIds.includes(id)) ?? [];
    if (arrived.length === 0) return;
    setNewIds([...newIds, ...arrived.map(({ id }) => id)]);
    readNotices({ upToId: arrived[0].id });
  }, [notices, newIds, readNotices]);

  return newIds;
};

export const NoticesPage = ({ navigation }) => {
  const { t } = useTranslation('notices');
  const now = useNow();
  const query = useNoticesInfiniteQuery();
  const newIds = useNewIds(useItems(query));
  const { data: repeats } = useRepeatOrdersQuery();
  const orderAgain = useOrderAgain();

  const open = ({ kind, details: { recordId, orderId, appointmentId } }) => {
    const refill = kind === 'refill_due' && repeats?.find(({ id }) => id === orderId);
    if (refill) return orderAgain(refill);
    if (kind.startsWith('cashback_'))
      return navigation.popTo(SCREENS.tabs, { screen: SCREENS.wallet });
    if (recordId) return navigation.navigate(SCREENS.record, { recordId });
    if (orderId) return navigation.navigate(SCREENS.order, { orderId });
    if (appointmentId) return navigation.navigate(SCREENS.appointment, { appointmentId });
    return navigation.navigate(SCREENS.support);
  };

  return (
    <AppFrame title={t('title')}>
      <PagedList
        query={query}
        empty={<EmptyState icon="notices" title={t('empty.title')} text={t('empty.text')} />}
        renderItem={notice => (
          <NoticeCard
            notice={notice}
            now={now}
            isNew={newIds.includes(notice.id)}
            onPress={() => open(notice)}
          />
        )}
      />
    </AppFrame>
  );
};
