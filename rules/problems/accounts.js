import { MAX_AGE, MAX_MEMBERS } from '../members.js';

export const accountProblems = {
  bad_phone: {
    status: 400,
    en: 'Enter a 10-digit Indian mobile number.',
    hi: '10 अंकों का भारतीय मोबाइल नंबर डालें।',
  },
  wrong_code: {
    status: 400,
    en: 'That code is not right. Check it and try again.',
    hi: 'यह कोड सही नहीं है। जाँचकर फिर डालें।',
  },
  code_expired: {
    status: 400,
    en: 'That code no longer works. Ask for a new one.',
    hi: 'यह कोड अब नहीं चलेगा। नया कोड मँगाएँ।',
  },
  code_too_soon: {
    status: 429,
    en: ({ retryAfterSeconds }) => `A code was just sent. Ask again in ${retryAfterSeconds} s.`,
    hi: ({ retryAfterSeconds }) => `कोड अभी भेजा गया है। ${retryAfterSeconds} सेकंड बाद फिर मँगाएँ।`,
  },
  too_many_codes: {
    status: 429,
    en: 'Too many codes were asked for. Try again in an hour.',
    hi: 'बहुत बार कोड मँगाया गया है। एक घंटे बाद कोशिश करें।',
  },
  code_not_sent: {
    status: 503,
    en: 'We could not send the code. Try again in a moment.',
    hi: 'हम कोड नहीं भेज पाए। थोड़ी देर में फिर कोशिश करें।',
  },
  account_inactive: {
    status: 403,
    en: 'This account has been switched off. Contact Kushal support.',
    hi: 'यह खाता बंद कर दिया गया है। कुशल सहायता से संपर्क करें।',
  },
  unknown_city: {
    status: 400,
    en: 'Kushal does not serve that city. Pick one from the list.',
    hi: 'कुशल इस शहर में नहीं है। सूची में से कोई शहर चुनें।',
  },
  bad_birth_date: {
    status: 400,
    en: `A birth date cannot be in the future or over ${MAX_AGE} years ago.`,
    hi: `जन्म तिथि आगे की या ${MAX_AGE} साल से पुरानी नहीं हो सकती।`,
  },
  one_self: {
    status: 409,
    en: 'A family has exactly one “Self”, which cannot be removed or changed to another relation.',
    hi: 'परिवार में “स्वयं” एक ही होता है; उसे हटाया या दूसरे रिश्ते में बदला नहीं जा सकता।',
  },
  too_many_members: {
    status: 409,
    en: `A family can have up to ${MAX_MEMBERS} members. Remove one to add another.`,
    hi: `परिवार में अधिकतम ${MAX_MEMBERS} सदस्य हो सकते हैं। नया जोड़ने के लिए किसी को हटाएँ।`,
  },
};
