const STATES = {
  pending_payment: { en: 'has not been paid for', hi: 'भुगतान के इंतज़ार में है' },
  placed: { en: 'is waiting to be accepted', hi: 'अभी स्वीकार नहीं हुआ है' },
  accepted: { en: 'is being packed', hi: 'पैक हो रहा है' },
  out_for_delivery: { en: 'is out for delivery', hi: 'डिलीवरी के लिए निकल चुका है' },
  delivered: { en: 'has been delivered', hi: 'पहुँच चुका है' },
  rejected: { en: 'has been rejected', hi: 'अस्वीकार हो चुका है' },
  cancelled: { en: 'has been cancelled', hi: 'रद्द हो चुका है' },
};

export const orderProblems = {
  order_move_refused: {
    status: 409,
    en: ({ status }) => `This order ${STATES[status]?.en}, so that cannot be done now.`,
    hi: ({ status }) => `यह ऑर्डर ${STATES[status]?.hi}, इसलिए अभी ऐसा नहीं हो सकता।`,
  },
  order_reason_needed: {
    status: 400,
    en: 'Tell the customer why the order cannot be delivered.',
    hi: 'ग्राहक को बताएँ कि ऑर्डर क्यों नहीं पहुँच सकता।',
  },
  total_changed: {
    status: 409,
    en: 'The total has changed, and nothing was charged. Check the new total, then pay.',
    hi: 'कुल रकम बदल गई है और कोई पैसा नहीं कटा। नई रकम देखकर भुगतान करें।',
  },
  prescription_needed: {
    status: 400,
    en: 'A medicine in this order needs a prescription. Attach one to go on.',
    hi: 'इस ऑर्डर की एक दवा के लिए पर्चा चाहिए। आगे बढ़ने के लिए पर्चा जोड़ें।',
  },
  wrong_prescription: {
    status: 400,
    en: 'That record is not a prescription for this patient. Choose another.',
    hi: 'यह रिकॉर्ड इस मरीज़ का पर्चा नहीं है। दूसरा चुनें।',
  },
};
