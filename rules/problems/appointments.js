import { CHANGE_NOTICE, MAX_UNPAID_APPOINTMENTS } from '../appointments.js';
import { AVAILABLE_NOW } from '../teleconsults.js';
import { HOUR, MINUTE } from '../time.js';

const WAIT_MINUTES = AVAILABLE_NOW.joinWithin / MINUTE;

export const appointmentProblems = {
  slot_taken: {
    status: 409,
    en: 'Sorry, slot just taken. Pick another time.',
    hi: 'माफ़ करें, यह समय अभी-अभी बुक हो गया। कोई और समय चुनें।',
  },
  slot_started: {
    status: 409,
    en: 'That time has already passed. Pick a later one.',
    hi: 'यह समय निकल चुका है। आगे का कोई समय चुनें।',
  },
  slot_needs_payment: {
    status: 409,
    en: 'That time is for a teleconsult, which is paid for first. Book it as a teleconsult.',
    hi: 'यह समय टेली-परामर्श का है, जिसका भुगतान पहले होता है। इसे टेली-परामर्श के रूप में बुक करें।',
  },
  slot_of_another: {
    status: 409,
    en: 'Pick a time with the same doctor or lab, for the same kind of visit.',
    hi: 'उसी डॉक्टर या लैब का, उसी तरह की विज़िट वाला समय चुनें।',
  },
  lab_test_mismatch: {
    status: 400,
    en: 'A lab booking needs a test, and a doctor’s visit takes none.',
    hi: 'लैब बुकिंग के लिए टेस्ट चुनना ज़रूरी है; डॉक्टर की विज़िट में टेस्ट नहीं जुड़ता।',
  },
  not_bookable: {
    status: 409,
    en: 'This is no longer offered here. Pick another doctor or lab.',
    hi: 'यह सेवा अब यहाँ नहीं मिलती। कोई और डॉक्टर या लैब चुनें।',
  },
  terms_changed: {
    status: 409,
    en: 'The price or the offer has just changed. Check it and book again.',
    hi: 'दाम या ऑफ़र अभी बदला है। देखकर फिर बुक करें।',
  },
  member_busy: {
    status: 409,
    en: 'This person already has an appointment at that time. Pick another time.',
    hi: 'इस समय इनका एक अपॉइंटमेंट पहले से है। कोई और समय चुनें।',
  },
  too_many_appointments: {
    status: 409,
    en: `You can hold ${MAX_UNPAID_APPOINTMENTS} upcoming visits at a time. Finish or cancel one first.`,
    hi: `एक समय में ${MAX_UNPAID_APPOINTMENTS} विज़िट ही बुक रह सकती हैं। पहले कोई एक पूरी या रद्द करें।`,
  },
  too_late_to_change: {
    status: 409,
    en: `Changes close ${CHANGE_NOTICE / HOUR} hours before the appointment.`,
    hi: `अपॉइंटमेंट से ${CHANGE_NOTICE / HOUR} घंटे पहले बदलाव बंद हो जाते हैं।`,
  },
  doctor_on_the_way: {
    status: 409,
    en: `You can cancel for a refund if the doctor has not joined in ${WAIT_MINUTES} minutes.`,
    hi: `डॉक्टर ${WAIT_MINUTES} मिनट में न जुड़ें, तो आप रद्द करके पैसे वापस ले सकते हैं।`,
  },
  consultation_begun: {
    status: 409,
    en: 'The doctor has joined, so this can no longer be cancelled.',
    hi: 'डॉक्टर जुड़ चुके हैं, इसलिए अब इसे रद्द नहीं किया जा सकता।',
  },
  confirm_first: {
    status: 409,
    en: 'Confirm the appointment first.',
    hi: 'पहले अपॉइंटमेंट कन्फ़र्म करें।',
  },
  appointment_moved_on: {
    status: 409,
    en: 'This appointment has changed since. Check its latest status.',
    hi: 'यह अपॉइंटमेंट बदल चुका है। इसकी ताज़ा स्थिति देखें।',
  },
  visit_not_started: {
    status: 409,
    en: 'A no-show can be marked only once the slot has started.',
    hi: 'समय शुरू होने के बाद ही “नहीं आए” दर्ज किया जा सकता है।',
  },
  doctor_not_joined: {
    status: 409,
    en: 'The doctor has to join the call first.',
    hi: 'पहले डॉक्टर का कॉल से जुड़ना ज़रूरी है।',
  },
  patient_joined: {
    status: 409,
    en: 'The patient joined the call, so this is not a no-show.',
    hi: 'मरीज़ कॉल से जुड़े थे, इसलिए “नहीं आए” दर्ज नहीं हो सकता।',
  },
};
