import { SCREENS } from '../../screenNames';
import { AddressesPage } from './AddressesPage';
import { CartPage } from './CartPage';
import { CheckoutPage } from './CheckoutPage';
import { MedicinePage } from './MedicinePage';
import { MedicinesPage } from './MedicinesPage';

export const medicinesFlow = {
  screens: {
    [SCREENS.medicines]: MedicinesPage,
    [SCREENS.medicine]: MedicinePage,
    [SCREENS.cart]: CartPage,
    [SCREENS.checkout]: CheckoutPage,
    [SCREENS.addresses]: AddressesPage,
  },
};
