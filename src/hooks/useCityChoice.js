import { useState } from 'react';
import { useSelector } from 'react-redux';

import { useEditMeMutation } from '../api/account';
import { useCitiesQuery } from '../api/cities';
import { selectCityId } from '../selectors/session';

/** The user's city and the way to change it. Hand the result to `CitySheet` or `CityPage`. */
export const useCityChoice = () => {
  const cityId = useSelector(selectCityId);
  const cities = useCitiesQuery();
  const [editMe, { error: problem }] = useEditMeMutation();
  const [isOpen, setIsOpen] = useState(false);

  return {
    cityId,
    city: cities.data?.find(({ id }) => id === cityId),
    cities,
    problem,
    isOpen,
    open: () => setIsOpen(true),
    close: () => setIsOpen(false),
    pick: async id => {
      const { data } = await editMe({ cityId: id });
      if (data) setIsOpen(false);
      return Boolean(data);
    },
  };
};
