import { useSelector } from 'react-redux';

import { isInCity } from '../../../rules/distance';
import { selectPosition } from '../../selectors/device';

/** Where to search from. The position is left out for someone booking in a city they are not in. */
export const useOrigin = ({ cityId, city }) => {
  const position = useSelector(selectPosition);
  const isThere = position && city && isInCity(position, city);
  return { cityId, ...(isThere && position) };
};
