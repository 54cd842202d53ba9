export const paymentProblems = {
  total_too_small: {
    status: 400,
    en: 'The least that can be paid online is ₹1. Add something to the order.',
    hi: 'ऑनलाइन कम से कम ₹1 का भुगतान हो सकता है। ऑर्डर में कुछ और जोड़ें।',
  },
  payments_unavailable: {
    status: 503,
    en: 'The payment service is not answering. Try again in a moment.',
    hi: 'भुगतान सेवा से जवाब नहीं मिल रहा। थोड़ी देर में फिर कोशिश करें।',
  },
  bad_signature: {
    status: 400,
    en: 'The signature does not match this message.',
    hi: 'हस्ताक्षर इस संदेश से मेल नहीं खाता।',
  },
  wrong_amount: {
    status: 400,
    en: 'The amount paid is not the amount that was asked for.',
    hi: 'चुकाई गई रकम माँगी गई रकम से अलग है।',
  },
  refund_not_failed: {
    status: 409,
    en: 'Only a refund that has failed can be sent again.',
    hi: 'सिर्फ़ असफल रिफ़ंड ही दोबारा भेजा जा सकता है।',
  },
};
