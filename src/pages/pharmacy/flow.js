import { SCREENS } from '../../screenNames';
import { OrdersPage } from './OrdersPage';

export const pharmacyFlow = {
  tabs: [
    {
      name: SCREENS.pharmacyOrders,
      component: OrdersPage,
      icon: 'orders',
      labelKey: 'pharmacy:tab',
    },
  ],
};
