import { useSelector } from 'react-redux';

import { distanceKm } from '../../../rules/distance';
import { selectPosition } from '../../selectors/device';

const CITY_REACH_KM = 60;

/** Where to search from. The position is left out for someone booking in a city they are not in. */
export const useOrigin = ({ cityId, city }) => {
  const position = useSelector(selectPosition);
  const isInCity = position && city && distanceKm(position, city) <= CITY_REACH_KM;
  return { cityId, ...(isInCity && position) };
};
