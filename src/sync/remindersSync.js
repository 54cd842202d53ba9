import { isAnyOf } from '@reduxjs/toolkit';

import { appointmentsApi } from '../api/appointments';
import { sessionEnded } from '../api/events';
import { reminderDropped, reminderScheduled } from '../reducers/reminders';
import { selectIsPatient } from '../selectors/session';
import { isTimeToSync } from './moments';

// Android holds at most 50 scheduled notifications an app.
const MOST_SCHEDULED = 48;

const { endpoints } = appointmentsApi;

const mayHaveChanged = isAnyOf(
  isTimeToSync,
  sessionEnded,
  endpoints.appointments.matchFulfilled,
  endpoints.bookAppointment.matchFulfilled,
  endpoints.moveAppointment.matchFulfilled,
  endpoints.rescheduleAppointment.matchFulfilled
);

/** Undefined if the server cannot be asked, so that what the phone holds is left alone. */
const fetchDue = async ({ dispatch, getState }) => {
  if (!selectIsPatient(getState())) return [];
  const request = endpoints.reminders.initiate(MOST_SCHEDULED, {
    subscribe: false,
    forceRefetch: true,
  });
  const { data, error } = await dispatch(request);
  return error ? undefined : data;
};

const mirror = async (store, isAllowed) => {
  const due = await fetchDue(store);
  if (!due) return;

  const { dispatch, getState, extra } = store;
  const { push } = extra.services;
  const { pushIds } = getState().reminders;

  for (const id of Object.keys(pushIds).filter(held => !due.some(each => each.id === held))) {
    await push.cancel(pushIds[id]);
    dispatch(reminderDropped(id));
  }

  const added = due.filter(({ id }) => !pushIds[id]);
  if (added.length === 0 || !(await isAllowed())) return;

  // A lock screen shows these words, so they name no doctor and no test.
  const t = extra.i18n.getFixedT(null, 'appointments', 'push');
  for (const { id, appointmentId, sendAt } of added) {
    const pushId = await push.schedule(appointmentId, sendAt, {
      title: t('title'),
      body: t('body'),
    });
    if (pushId) dispatch(reminderScheduled({ id, pushId }));
  }
};

/**
 * Keeps the PushService, if there is one, holding just the reminders that the server has yet to
 * send. Runs take turns, and permission is asked for once a launch, when there is first a need.
 */
export const syncReminders = listen => {
  let lastRun = Promise.resolve();
  let permission;

  listen({
    predicate: mayHaveChanged,
    effect: (action, store) => {
      const { push, crashReports } = store.extra.services;
      if (!push) return;

      const isAllowed = () => (permission ??= push.register());
      lastRun = lastRun
        .then(() => mirror(store, isAllowed))
        .catch(error => crashReports.recordError(error));
    },
  });
};
