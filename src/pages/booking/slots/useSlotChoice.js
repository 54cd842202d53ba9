import { useEffect, useState } from 'react';

import { hasStarted } from '../../../../rules/appointments';
import { useSlotDaysQuery, useSlotsQuery } from '../../../api/slots';
import { useRefreshOnReturn } from '../../../hooks/useRefreshOnReturn';
import { useNow } from '../../../widgets/useNow';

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
  const query = {
    error: queries.find(({ error }) => error)?.error,
    refetch: () => Promise.all(queries.map(({ refetch }) => refetch())),
  };
  useRefreshOnReturn(query);

  // When the day's last time passes with the picker open, it moves on to the next day with room.
  const slots = (isLater ? later.currentData : firstSlots)?.filter(each => !hasStarted(each, now));
  const hasRunOut = Boolean(firstDate) && slots?.length === 0;
  const { refetch: recountDays } = month;
  useEffect(() => {
    if (hasRunOut) recountDays();
  }, [hasRunOut, recountDays]);

  return {
    now,
    days,
    date: isLater ? wantedDate : firstDate,
    slots,
    query,
    slot: slot && !hasStarted(slot, now) ? slot : null,
    pickSlot: setSlot,
    pickDate: date => {
      setWantedDate(date);
      setSlot(null);
    },
  };
};
