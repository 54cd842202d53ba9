import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { indiaDate } from '../../../rules/time';
import { useAppointmentsInfiniteQuery } from '../../api/appointments';
import { usePolling } from '../../hooks/usePolling';
import { useRefreshOnReturn } from '../../hooks/useRefreshOnReturn';
import { useSearch } from '../../hooks/useSearch';
import { useUser } from '../../hooks/useUser';
import { withCount } from '../../utilities/withCount';
import { ListTools } from '../../widgets/ListTools';
import { PagedTable } from '../../widgets/PagedTable';
import { PartnerFrame } from '../../widgets/PartnerFrame';
import { SplitView } from '../../widgets/SplitView';
import { useNow } from '../../widgets/useNow';
import { BookingPane } from './BookingPane';
import { NothingHere } from './NothingHere';
import { useBookingColumns } from './useBookingColumns';

// Active holds all that the desk has yet to close, so a visit left open yesterday leads the list.
const VIEWS = {
  active: () => ({ when: 'open' }),
  new: () => ({ status: 'booked' }),
  today: now => ({ date: indiaDate(now) }),
  past: () => ({ when: 'past' }),
};

export const DeskBookingsPage = () => {
  const { t } = useTranslation('desk');
  const { partner } = useUser();
  const now = useNow();
  const [view, setView] = useState('active');
  const [selected, setSelected] = useState(null);
  const { search, q } = useSearch(t('search.patient'));
  const query = useAppointmentsInfiniteQuery({ ...VIEWS[view](now), q }, usePolling());
  useRefreshOnReturn(query);
  const columns = useBookingColumns(now);

  const counts = query.data?.pages[0].counts ?? {};
  const options = Object.keys(VIEWS).map(value => ({
    value,
    label: withCount(t(`views.${value}`), counts[value] || undefined),
  }));

  return (
    <PartnerFrame partner={partner}>
      <SplitView
        detail={
          selected && (
            <BookingPane key={selected.id} known={selected} onClose={() => setSelected(null)} />
          )
        }
        hint={{ icon: 'bookings', title: t('hint.title'), text: t('hint.text') }}
      >
        <ListTools
          filter={{ label: t('views.label'), options, value: view, onChange: setView }}
          search={search}
        />
        <PagedTable
          query={query}
          columns={columns}
          selectedId={selected?.id}
          onSelect={setSelected}
          empty={<NothingHere list={view} icon="bookings" q={q} />}
        />
      </SplitView>
    </PartnerFrame>
  );
};
