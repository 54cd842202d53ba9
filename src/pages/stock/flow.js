import { SCREENS } from '../../screenNames';
import { StockPage } from './StockPage';

export const stockFlow = {
  tabs: [
    {
      name: SCREENS.pharmacyStock,
      component: StockPage,
      icon: 'stock',
      labelKey: 'medicines:stock.title',
    },
  ],
};
