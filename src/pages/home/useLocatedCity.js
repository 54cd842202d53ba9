import { useCallback, useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { cityAround } from '../../../rules/weather';
import { useEditMeMutation } from '../../api/account';
import { useUser } from '../../hooks/useUser';
import { positionFound } from '../../reducers/device';
import { selectPosition } from '../../selectors/device';
import { useServices } from '../../services/ServicesContext';
import { useIsOnline } from '../../widgets/useIsOnline';

/**
 * Follows the phone from city to city until the user picks one, and asks for the permission only
 * while there is no city. Gives why there is none: 'finding', 'denied', 'unavailable' or 'far'.
 */
export const useLocatedCity = cities => {
  const dispatch = useDispatch();
  const { location } = useServices();
  const { cityId, cityPicked } = useUser();
  const position = useSelector(selectPosition);
  const isOnline = useIsOnline();
  const [editMe, { isError }] = useEditMeMutation();
  const [refusal, setRefusal] = useState(null);

  const locate = useCallback(async () => {
    const place = await location.current({ ask: true });
    if (place.status === 'found') dispatch(positionFound(place));
    else setRefusal(place.status);
  }, [dispatch, location]);

  useEffect(() => {
    if (!cityId) locate();
  }, [cityId, locate]);

  const canTell = Boolean(position && cities.data);
  const locatedCityId = canTell && cityAround(position, cities.data)?.id;
  const hasMoved = isOnline && !cityPicked && locatedCityId && locatedCityId !== cityId;

  useEffect(() => {
    if (hasMoved) editMe({ locatedCityId });
  }, [editMe, hasMoved, locatedCityId]);

  if (isError || cities.isError) return 'unavailable';
  return canTell && !locatedCityId ? 'far' : (refusal ?? 'finding');
};
