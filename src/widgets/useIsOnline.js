import { use } from 'react';

import { ConnectionContext } from './frameContexts';

export const useIsOnline = () => use(ConnectionContext).isOnline;
