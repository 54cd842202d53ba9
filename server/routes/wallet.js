import {
  id,
  input,
  instant,
  integer,
  listOf,
  nullable,
  oneOf,
  output,
  paging,
  string,
} from '../http/schemas.js';
import { readBalance } from '../operations/wallet/readBalance.js';
import { listWalletTxns } from '../queries/wallet.js';

const walletTxn = output({
  id,
  userId: id,
  amountPaise: integer,
  reason: oneOf(['opd_cashback', 'reversal', 'spent', 'returned']),
  appointmentId: nullable(id),
  doctorName: nullable(string),
  orderId: nullable(id),
  orderNumber: nullable(integer),
  spendableAt: instant,
  createdAt: instant,
});

export const routes = [
  {
    method: 'GET',
    url: '/wallet',
    summary: 'The cash back balance, how much of it can be spent, and its history',
    roles: ['patient'],
    query: input({}, paging),
    response: listOf(walletTxn, {
      balancePaise: integer,
      spendablePaise: integer,
      waitingPaise: integer,
      spentThisMonthPaise: integer,
    }),
    handle: async ({ database, clock }, { caller, query }) => {
      const [balance, page] = await Promise.all([
        readBalance(database, caller.id, clock.now()),
        listWalletTxns(database, caller.id, query),
      ]);
      return { ...balance, ...page };
    },
  },
];
