import { MAX_DOCUMENTS_A_VISIT } from '../records.js';
import { indiaDate } from '../time.js';

const dayFirst = instant => indiaDate(instant).split('-').reverse().join('/');

export const recordProblems = {
  file_too_large: { status: 413, en: 'File over 20 MB', hi: 'फ़ाइल 20 MB से बड़ी है' },
  file_empty: {
    status: 400,
    en: 'This file is empty. Choose another.',
    hi: 'यह फ़ाइल खाली है। कोई और चुनें।',
  },
  file_type: {
    status: 415,
    en: 'This file is not a JPEG, PNG, HEIC or PDF. Choose one of those types.',
    hi: 'यह फ़ाइल JPEG, PNG, HEIC या PDF नहीं है। इनमें से किसी तरह की फ़ाइल चुनें।',
  },
  file_unreadable: {
    status: 400,
    en: 'This phone could not read or keep the file. Free some space and choose it again.',
    hi: 'फ़ोन यह फ़ाइल पढ़ या रख नहीं पाया। थोड़ी जगह खाली करके इसे फिर चुनें।',
  },
  upload_broken: {
    status: 400,
    en: 'The upload did not arrive whole. Send it again.',
    hi: 'अपलोड पूरा नहीं पहुँचा। इसे फिर भेजें।',
  },
  files_unavailable: {
    status: 503,
    en: 'Files cannot be reached right now. Try again in a moment.',
    hi: 'फ़ाइलें अभी नहीं मिल पा रहीं। थोड़ी देर में फिर कोशिश करें।',
  },
  records_full: {
    status: 409,
    en: 'Your records have filled their 2 GB. Delete some to make room.',
    hi: 'आपके रिकॉर्ड की 2 GB जगह भर गई है। जगह बनाने के लिए कुछ हटाएँ।',
  },
  link_expired: {
    status: 404,
    en: 'This link no longer works. Open the record again.',
    hi: 'यह लिंक अब नहीं चलेगा। रिकॉर्ड फिर से खोलें।',
  },
  record_in_use: {
    status: 409,
    en: ({ orderNumber }) =>
      `Order K-${orderNumber} needs this prescription. Try again once that order has ended.`,
    hi: ({ orderNumber }) =>
      `ऑर्डर K-${orderNumber} के लिए यह पर्चा ज़रूरी है। ऑर्डर पूरा होने के बाद कोशिश करें।`,
  },
  member_has_order: {
    status: 409,
    en: ({ orderNumber }) =>
      `Their order K-${orderNumber} is still open. Delete this member once it has ended.`,
    hi: ({ orderNumber }) => `इनका ऑर्डर K-${orderNumber} अभी चल रहा है। उसके पूरा होने के बाद इन्हें हटाएँ।`,
  },
  member_has_appointment: {
    status: 409,
    en: ({ start }) =>
      `Their appointment on ${dayFirst(start)} is still open. Delete this member once it is over or cancelled.`,
    hi: ({ start }) =>
      `इनका ${dayFirst(start)} का अपॉइंटमेंट अभी बाकी है। उसके पूरा या रद्द होने के बाद इन्हें हटाएँ।`,
  },
  visit_takes_no_documents: {
    status: 409,
    en: 'Nothing can be sent for this visit: it did not take place, or the patient was removed.',
    hi: 'इस विज़िट के लिए कुछ नहीं भेजा जा सकता: यह हुई नहीं, या मरीज़ को हटा दिया गया है।',
  },
  too_many_documents: {
    status: 409,
    en: `A visit can have up to ${MAX_DOCUMENTS_A_VISIT} documents. Withdraw one to send another.`,
    hi: `एक विज़िट में अधिकतम ${MAX_DOCUMENTS_A_VISIT} दस्तावेज़ हो सकते हैं। नया भेजने के लिए कोई वापस लें।`,
  },
};
