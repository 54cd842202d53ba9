import { SCREENS } from '../../screenNames';
import { OrderPage } from './OrderPage';

export const ordersFlow = { screens: { [SCREENS.order]: OrderPage } };
