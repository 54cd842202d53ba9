import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

/** Asks a query again whenever its screen, which stayed mounted behind another, comes back in front. */
export const useRefreshOnReturn = ({ refetch, isUninitialized }) => {
  const navigation = useNavigation();
  useEffect(
    () => navigation.addListener('focus', () => isUninitialized || refetch()),
    [navigation, refetch, isUninitialized]
  );
};
