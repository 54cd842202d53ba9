import { MAX_ADDRESSES } from '../addresses.js';

export const medicineProblems = {
  city_needed: {
    status: 409,
    en: 'Choose your city first.',
    hi: 'पहले अपना शहर चुनें।',
  },
  pharmacy_unavailable: {
    status: 409,
    en: 'This pharmacy does not take orders in your city. Choose another.',
    hi: 'यह फ़ार्मेसी आपके शहर में ऑर्डर नहीं लेती। कोई दूसरी चुनें।',
  },
  out_of_stock: {
    status: 409,
    en: 'This pharmacy does not have one of these medicines. Check your cart.',
    hi: 'इनमें से एक दवा इस फ़ार्मेसी में नहीं है। अपना कार्ट देख लें।',
  },
  counter_only: {
    status: 409,
    en: 'One of these medicines is sold only at a pharmacy’s counter. Remove it to order the rest.',
    hi: 'इनमें से एक दवा सिर्फ़ फ़ार्मेसी के काउंटर पर मिलती है। बाकी मँगाने के लिए उसे हटा दें।',
  },
  bad_pin_code: {
    status: 400,
    en: 'Enter the six digits of the PIN code.',
    hi: 'पिन कोड के छह अंक लिखें।',
  },
  too_many_addresses: {
    status: 409,
    en: `You can save up to ${MAX_ADDRESSES} addresses. Delete one first.`,
    hi: `आप ${MAX_ADDRESSES} पते तक सेव कर सकते हैं। पहले कोई एक हटाएँ।`,
  },
};
