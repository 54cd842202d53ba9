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
    // It stays on when a try whose reply was lost has spent the balance, so the retry is the same request.
    useWallet: isOn,
    walletPaise,
    payablePaise: totalPaise - walletPaise,
    onChange: setIsOn,
  };
};
