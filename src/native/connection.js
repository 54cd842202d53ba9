import { addEventListener, configure, refresh } from '@react-native-community/netinfo';

/** Null means not yet known, which must not flash "You're offline" at every start. */
const isOnline = state => state.isConnected !== false && state.isInternetReachable !== false;

export const createConnection = apiUrl => {
  // Any answer proves the network: a failing server is a retry banner, not "offline".
  configure({ reachabilityUrl: `${apiUrl}/health`, reachabilityTest: async () => true });

  return {
    subscribe: listener => addEventListener(state => listener(isOnline(state))),
    check: () => refresh().then(isOnline, () => false),
  };
};
