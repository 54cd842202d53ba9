import { MAX_SLOTS_A_DAY } from '../schedules.js';

export const scheduleProblems = {
  session_too_short: {
    status: 400,
    en: 'A session must end after it starts, with room for at least one slot.',
    hi: 'सत्र शुरू होने के बाद ही खत्म हो, और उसमें कम से कम एक स्लॉट की जगह हो।',
  },
  hours_overlap: {
    status: 400,
    en: 'Two sessions overlap on the same day. Change the times of one.',
    hi: 'एक ही दिन के दो सत्रों का समय टकरा रहा है। किसी एक का समय बदलें।',
  },
  too_many_slots: {
    status: 400,
    en: `A day holds at most ${MAX_SLOTS_A_DAY} slots. Use longer slots or fewer seats.`,
    hi: `एक दिन में ज़्यादा से ज़्यादा ${MAX_SLOTS_A_DAY} स्लॉट हो सकते हैं। स्लॉट लंबे या सीटें कम रखें।`,
  },
  one_seat_a_doctor: {
    status: 400,
    en: 'A doctor sees one patient at a time. Only a lab can have more seats.',
    hi: 'डॉक्टर एक समय में एक ही मरीज़ देखते हैं। ज़्यादा सीटें सिर्फ़ लैब में हो सकती हैं।',
  },
  mode_not_offered: {
    status: 400,
    en: ({ modes }) => `The mode must be ${modes.join(' or ')} for this schedule.`,
    hi: ({ modes }) => `इस समय-सारणी में तरीका ${modes.join(' या ')} ही हो सकता है।`,
  },
  slot_in_past: {
    status: 400,
    en: 'That time has passed. Choose a later one.',
    hi: 'यह समय बीत चुका है। आगे का समय चुनें।',
  },
  too_far_ahead: {
    status: 400,
    en: 'Choose a date within a year from today.',
    hi: 'आज से एक साल के अंदर की तारीख चुनें।',
  },
  bad_leave_dates: {
    status: 400,
    en: 'The last day of leave cannot be before the first, or in the past.',
    hi: 'छुट्टी का आखिरी दिन पहले दिन से पहले या बीता हुआ नहीं हो सकता।',
  },
  leave_overlaps: {
    status: 409,
    en: 'Some of those days are already leave. Choose other days, or remove that leave first.',
    hi: 'इनमें से कुछ दिन पहले से छुट्टी में हैं। दूसरे दिन चुनें, या पहले वह छुट्टी हटाएँ।',
  },
  on_leave: {
    status: 409,
    en: 'That day is marked as leave. Remove the leave first.',
    hi: 'उस दिन छुट्टी दर्ज है। पहले छुट्टी हटाएँ।',
  },
  slot_overlaps: {
    status: 409,
    en: 'That overlaps another slot of this doctor. Choose another time.',
    hi: 'यह समय डॉक्टर के दूसरे स्लॉट से टकरा रहा है। दूसरा समय चुनें।',
  },
  slot_not_removable: {
    status: 409,
    en: 'Only a free one-off slot can be removed. Block this one instead.',
    hi: 'सिर्फ़ खाली अतिरिक्त स्लॉट हटाया जा सकता है। इसे बंद कर दें।',
  },
  bookings_in_the_way: {
    status: 409,
    en: ({ bookings: { length } }) =>
      length === 1
        ? 'This would strand a booking. Cancel it with a reason first.'
        : `This would strand ${length} bookings. Cancel them with a reason first.`,
    hi: ({ bookings }) => `इस समय में ${bookings.length} बुकिंग है। पहले कारण बताकर रद्द करें।`,
  },
  hold_in_the_way: {
    status: 409,
    en: 'A patient is paying for a teleconsult in that time. Try again in 10 minutes.',
    hi: 'एक मरीज़ उस समय के टेली-परामर्श का भुगतान कर रहे हैं। 10 मिनट बाद फिर कोशिश करें।',
  },
  tele_fee_too_low: {
    status: 400,
    en: 'A teleconsult fee is at least ₹1.',
    hi: 'टेली-परामर्श की फ़ीस कम से कम ₹1 होनी चाहिए।',
  },
  visit_called_off: {
    status: 409,
    en: 'This visit did not go ahead, so there is nothing left to do.',
    hi: 'यह विज़िट नहीं हुई, इसलिए अब कोई काम बाकी नहीं है।',
  },
  visit_taken: {
    status: 409,
    en: 'Another agent has just taken this visit.',
    hi: 'यह विज़िट अभी किसी और सहायक ने ले ली है।',
  },
};
