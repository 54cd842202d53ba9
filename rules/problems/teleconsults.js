import { ROOM } from '../teleconsults.js';
import { MINUTE } from '../time.js';

const OPENS_MINUTES = ROOM.opensBefore / MINUTE;

export const teleconsultProblems = {
  room_not_open: {
    status: 409,
    en: `The room opens ${OPENS_MINUTES} minutes before the consultation. Join then.`,
    hi: `कॉल परामर्श से ${OPENS_MINUTES} मिनट पहले खुलती है। तभी जुड़ें।`,
  },
  room_closed: {
    status: 409,
    en: 'This appointment has no call to join. Open it to see where it stands.',
    hi: 'इस अपॉइंटमेंट में जुड़ने के लिए कोई कॉल नहीं है। इसकी स्थिति देखने के लिए इसे खोलें।',
  },
  not_a_tele_slot: {
    status: 409,
    en: 'That time is not for teleconsults. Pick a video or audio slot.',
    hi: 'यह समय टेली-परामर्श के लिए नहीं है। वीडियो या ऑडियो का समय चुनें।',
  },
  audio_only_slot: {
    status: 409,
    en: 'That time is for audio calls only. Choose audio, or another time.',
    hi: 'यह समय सिर्फ़ ऑडियो कॉल के लिए है। ऑडियो या कोई और समय चुनें।',
  },
  doctor_not_available: {
    status: 409,
    en: 'This doctor is no longer free right now. Pick another doctor, or book a time.',
    hi: 'ये डॉक्टर अभी खाली नहीं हैं। दूसरे डॉक्टर चुनें या कोई समय बुक करें।',
  },
  no_tele_fee: {
    status: 409,
    en: 'Set a teleconsult fee before offering teleconsults.',
    hi: 'टेली-परामर्श देने से पहले उसकी फ़ीस तय करें।',
  },
};
