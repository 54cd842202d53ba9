import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useAppointmentsInfiniteQuery } from '../../api/appointments';
import { useOrdersInfiniteQuery } from '../../api/orders';
import { useFollowUp } from '../../hooks/useFollowUp';
import { usePolling } from '../../hooks/usePolling';
import { useRefreshOnReturn } from '../../hooks/useRefreshOnReturn';
import { SCREENS } from '../../screenNames';
import { AppointmentCard } from '../../widgets/AppointmentCard';
import { Button } from '../../widgets/Button';
import { EmptyState } from '../../widgets/EmptyState';
import { PagedList } from '../../widgets/PagedList';
import { useNow } from '../../widgets/useNow';
import { OrderCard } from './OrderCard';

const Nothing = ({ list, icon, offers, memberId }) => {
  const { t } = useTranslation('appointments');
  const open = useFollowUp(memberId);
  return (
    <EmptyState icon={icon} title={t(`lists.${list}.none`)} text={t(`lists.${list}.hint`)}>
      {offers.map((offer, index) => (
        <Button
          key={offer}
          kind={index === 0 ? 'filled' : 'outlined'}
          icon={offer}
          label={t(`followUp.${offer}.title`)}
          onPress={() => open(offer)}
        />
      ))}
    </EmptyState>
  );
};

export const AppointmentList = ({ when, memberId }) => {
  const { navigate } = useNavigation();
  const now = useNow();
  const query = useAppointmentsInfiniteQuery({ when, memberId }, usePolling());
  useRefreshOnReturn(query);
  return (
    <PagedList
      query={query}
      empty={<Nothing list={when} icon="bookings" offers={['doctor', 'lab']} memberId={memberId} />}
      renderItem={known => (
        <AppointmentCard
          appointment={known}
          now={now}
          onPress={() => navigate(SCREENS.appointment, { appointmentId: known.id, known })}
        />
      )}
    />
  );
};

export const OrderList = ({ memberId }) => {
  const { navigate } = useNavigation();
  const now = useNow();
  const query = useOrdersInfiniteQuery({ memberId }, usePolling());
  useRefreshOnReturn(query);
  return (
    <PagedList
      query={query}
      empty={<Nothing list="orders" icon="orders" offers={['medicine']} memberId={memberId} />}
      renderItem={order => (
        <OrderCard
          order={order}
          now={now}
          onPress={() => navigate(SCREENS.order, { orderId: order.id })}
        />
      )}
    />
  );
};
