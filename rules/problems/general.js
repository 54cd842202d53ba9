export const generalProblems = {
  bad_input: {
    status: 400,
    en: ({ cause }) => `Check what you entered: ${cause}.`,
    hi: ({ cause }) => `भरी हुई जानकारी जाँच लें: ${cause}।`,
  },
  signed_out: {
    status: 401,
    en: 'You are signed out. Sign in again.',
    hi: 'आप साइन आउट हो गए हैं। फिर से साइन इन करें।',
  },
  wrong_role: {
    status: 403,
    en: 'This account cannot do that.',
    hi: 'इस खाते से यह काम नहीं हो सकता।',
  },
  not_found: {
    status: 404,
    en: 'We could not find that. It may have been removed.',
    hi: 'यह हमें नहीं मिला। हो सकता है इसे हटा दिया गया हो।',
  },
  key_reused: {
    status: 409,
    en: 'This Idempotency-Key was used for a different request. Send a new one.',
    hi: 'यह Idempotency-Key किसी और अनुरोध में इस्तेमाल हो चुकी है। नई भेजें।',
  },
  too_large: {
    status: 413,
    en: 'That request is too large. Send less at a time.',
    hi: 'यह अनुरोध बहुत बड़ा है। एक बार में कम भेजें।',
  },
  wrong_content_type: {
    status: 415,
    en: 'This route does not take that content type.',
    hi: 'इस तरह की सामग्री यहाँ नहीं ली जाती।',
  },
  too_many_requests: {
    status: 429,
    en: 'Too many requests. Wait a minute and try again.',
    hi: 'बहुत ज़्यादा अनुरोध हो गए। एक मिनट रुककर फिर कोशिश करें।',
  },
  server_fault: {
    status: 500,
    en: 'Something went wrong on our side. Try again.',
    hi: 'हमारी ओर से कुछ गड़बड़ हुई। फिर कोशिश करें।',
  },
  offline: {
    status: 503,
    en: "You're offline. Try again when you are connected.",
    hi: 'आप ऑफ़लाइन हैं। इंटरनेट आने पर फिर कोशिश करें।',
  },
  unavailable: {
    status: 503,
    en: 'Kushal is not answering right now. Try again in a moment.',
    hi: 'कुशल से अभी जवाब नहीं मिल रहा। थोड़ी देर में फिर कोशिश करें।',
  },
};
