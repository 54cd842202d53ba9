import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/** Gives `open(screen, params)`, which ends a flow: going back from that screen leads to the tabs. */
export const useOpenOverTabs = () => {
  const navigation = useNavigation();

  return useCallback(
    (name, params) => {
      const [tabs] = navigation.getState().routes;
      navigation.reset({ index: 1, routes: [tabs, { name, params }] });
    },
    [navigation]
  );
};
