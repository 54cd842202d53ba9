import { createContext } from 'react';

/** `{ isOnline, isServerFailing, syncedAt, clockOffset, unsentCount, onRetry }` */
export const ConnectionContext = createContext({ isOnline: true, clockOffset: 0 });

/** Where the navigator put this page: `{ onBack?, isAboveTabBar?, isCovered, userName? }`. */
export const PlacementContext = createContext({});
