import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';

import { orderRepeated } from '../reducers/cart';
import { SCREENS } from '../screenNames';

/** Gives `orderAgain(order)`, which opens checkout with its items, patient, address and prescription. */
export const useOrderAgain = () => {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  return order => {
    dispatch(orderRepeated(order));
    navigation.navigate(SCREENS.checkout);
  };
};
