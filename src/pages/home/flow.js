import { SCREENS } from '../../screenNames';
import { HomePage } from './HomePage';

export const homeFlow = {
  tabs: [{ name: SCREENS.home, component: HomePage, icon: 'home', labelKey: 'home:tab' }],
};
