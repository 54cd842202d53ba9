import { useIsFocused } from '@react-navigation/native';

import { SECOND } from '../../rules/time';

/** Query options that keep a screen fresh for as long as someone can see it. */
export const usePolling = (every = 10 * SECOND) => ({
  pollingInterval: useIsFocused() ? every : 0,
  skipPollingIfUnfocused: true,
});
