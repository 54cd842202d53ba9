import { useState } from 'react';

import { hasStarted } from '../../../../rules/appointments';
import { useSlotDaysQuery, useSlotsQuery } from '../../../api/slots';
import { useNow } from '../../../hooks/useNow';

/**
 * The day and the time being picked from `{ ownerType, ownerId, mode }`, for a `SlotPicker`. It opens
 * on `preferredDate` if that has room, or else on the first day that has, whose times come with the days.
 */
export const useSlotChoice = (owner, preferredDate) => {
  const now = useNow();
  const [wantedDate, setWantedDate] = useState(preferredDate);
  // Kept even if it leaves the list: after a lost reply the booking may be the user's own.
  const [slot, setSlot] = useState(null);

  const month = useSlotDaysQuery(owner);
  const { items: days, firstSlots } = month.currentData ?? {};
  const [firstDate, ...laterDates] = (days ?? [])
    .filter(({ free }) => free > 0)
    .map(({ date }) => date);
  const isLater = days ? laterDates.includes(wantedDate) : Boolean(wantedDate);
  const later = useSlotsQuery({ ...owner, date: wantedDate }, { skip: !isLater });
  const queries = isLater ? [month, later] : [month];

  return {
    now,
    days,
    date: isLater ? wantedDate : firstDate,
    slots: (isLater ? later.currentData : firstSlots)?.filter(each => !hasStarted(each, now)),
    query: {
      error: queries.find(({ error }) => error)?.error,
      refetch: () => Promise.all(queries.map(({ refetch }) => refetch())),
    },
    slot,
    pickSlot: setSlot,
    pickDate: date => {
      setWantedDate(date);
      setSlot(null);
    },
  };
};
