import { useState } from 'react';

import { walletShare } from '../../rules/payments';
import { useWalletInfiniteQuery } from '../api/wallet';

/** Whether cash back pays towards a total, which starts off. Spread the result into a WalletSwitch. */
export const useWalletChoice = (totalPaise = 0) => {
  const [isOn, setIsOn] = useState(false);
  const balance = useWalletInfiniteQuery().data?.pages[0];
  const sharePaise = walletShare(totalPaise, balance?.spendablePaise ?? 0);
  const walletPaise = isOn ? sharePaise : 0;

  return {
    balance,
    sharePaise,
    useWallet: walletPaise > 0,
    walletPaise,
    payablePaise: totalPaise - walletPaise,
    onChange: setIsOn,
  };
};
