import { useState } from 'react';

import { useSubmit } from '../../hooks/useSubmit';

/**
 * Saves hours or leave. If the server finds bookings in the way, `inTheWay` holds the props of an
 * InTheWaySheet, which sends the same change again with a reason for cancelling them.
 */
export const useScheduleChange = (mutation, onSaved) => {
  const { submit, problem: refusal } = useSubmit(mutation);
  const [held, setHeld] = useState(null);
  const problem = refusal?.code === 'bookings_in_the_way' ? undefined : refusal;

  const save = async fields => {
    const { error } = await submit(fields);
    if (error?.code === 'bookings_in_the_way')
      setHeld({ fields, bookings: error.details.bookings });
    if (error) return;
    setHeld(null);
    onSaved();
  };

  const inTheWay = held && {
    bookings: held.bookings,
    problem,
    onConfirm: reason =>
      save({
        ...held.fields,
        cancel: { reason, appointmentIds: held.bookings.map(({ id }) => id) },
      }),
    onClose: () => setHeld(null),
  };
  return { save, problem, inTheWay };
};
