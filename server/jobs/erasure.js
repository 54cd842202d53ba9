import { MINUTE } from '../../rules/time.js';
import { eraseDueAccounts } from '../operations/accounts/eraseAccount.js';

export const jobs = [{ name: 'erase accounts', every: MINUTE, run: eraseDueAccounts }];
