const kind = (topic, ...channels) => ({ topic, channels: ['app', ...channels] });

/**
 * Everything that Kushal tells a user, with the topic under which they can mute it and the channels
 * it takes. A notice's details hold ids, numbers and instants, never a name or a title.
 */
export const NOTICE_KINDS = {
  // { orderId, orderNumber, amountPaise }
  order_placed: kind('orders', 'email'),
  order_accepted: kind('orders'),
  order_out_for_delivery: kind('orders'),
  order_delivered: kind('orders'),
  order_rejected: kind('orders', 'sms'),
  order_cancelled: kind('orders', 'sms'),
  order_unpaid: kind('orders'),
  refill_due: kind('refills', 'sms'),
  // { amountPaise, orderId?, appointmentId? }
  refund_requested: kind('money'),
  refund_processed: kind('money', 'email'),
  refund_failed: kind('money'),
  payment_late: kind('money'),
  cashback_credited: kind('money'),
  cashback_reversed: kind('money'),
  // { appointmentId, start }, and amountPaise for a teleconsult
  teleconsult_booked: kind('bookings', 'email'),
  appointment_confirmed: kind('bookings'),
  appointment_cancelled: kind('bookings', 'sms'),
  appointment_reminder: kind('reminders', 'sms'),
  // Also sent to a doctor, who gets only the SMS.
  call_ready: kind('reminders', 'sms'),
  // { recordId, appointmentId, type }
  document_received: kind('documents'),
};

/** How a muted pair is written in a User's `muted`. */
export const muteKey = (topic, channel) => `${topic}:${channel}`;

/** Each topic's channels, in the order in which Settings shows them. */
export const TOPIC_CHANNELS = Object.values(NOTICE_KINDS).reduce(
  (all, { topic, channels }) => ({
    ...all,
    [topic]: [...new Set([...(all[topic] ?? []), ...channels])],
  }),
  {}
);

export const MUTE_KEYS = Object.entries(TOPIC_CHANNELS).flatMap(([topic, channels]) =>
  channels.map(channel => muteKey(topic, channel))
);
