import { SCREENS } from '../../screenNames';
import { WalletPage } from './WalletPage';

export const walletFlow = {
  tabs: [{ name: SCREENS.wallet, component: WalletPage, icon: 'wallet', labelKey: 'wallet:tab' }],
};
