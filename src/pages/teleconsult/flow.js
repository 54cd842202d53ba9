import { SCREENS } from '../../screenNames';
import { CallCheckoutPage } from './CallCheckoutPage';
import { HoldPage } from './HoldPage';
import { TeleconsultPage } from './TeleconsultPage';

export const teleconsultFlow = {
  screens: {
    [SCREENS.teleconsult]: TeleconsultPage,
    [SCREENS.teleconsultCheckout]: CallCheckoutPage,
    [SCREENS.teleconsultPayment]: HoldPage,
  },
};
