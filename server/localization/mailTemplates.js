import { fillTemplate } from './fillTemplate.js';

/** A subject, then paragraphs. */
const MAIL_TEMPLATES = {
  email_code: {
    en: [
      'Confirm your e-mail for Kushal',
      'Enter {code} in the app to confirm this address. The code works for 5 minutes.',
      'If you did not ask for it, ignore this mail.',
    ],
    hi: [
      'कुशल के लिए अपना ई-मेल पक्का करें',
      'यह पता पक्का करने के लिए ऐप में {code} डालें। कोड 5 मिनट चलेगा।',
      'अगर आपने यह नहीं माँगा, तो इस मेल को छोड़ दें।',
    ],
  },
  order_placed: {
    en: [
      'Receipt for order {order}',
      'We received ₹{amount} for order {order}. Delivery is free.',
      'The bill and the order’s progress are in the app, under Bookings.',
    ],
    hi: [
      'ऑर्डर {order} की रसीद',
      'ऑर्डर {order} के लिए ₹{amount} मिल गए हैं। डिलीवरी मुफ़्त है।',
      'बिल और ऑर्डर की स्थिति ऐप में बुकिंग के अंदर है।',
    ],
  },
  teleconsult_booked: {
    en: [
      'Receipt for your teleconsult',
      'We received ₹{amount} for your teleconsult on {when}.',
      'You can join in the app from 10 minutes before. Teleconsults are not for emergencies: call 112.',
    ],
    hi: [
      'आपके टेली-परामर्श की रसीद',
      '{when} के टेली-परामर्श के लिए ₹{amount} मिल गए हैं।',
      '10 मिनट पहले से ऐप में जुड़ सकते हैं। टेली-परामर्श आपात स्थिति के लिए नहीं है: 112 पर फ़ोन करें।',
    ],
  },
  refund_processed: {
    en: [
      'Your refund of ₹{amount}',
      'We refunded ₹{amount} to where it came from. A bank can take 5 to 7 working days to show it.',
    ],
    hi: [
      '₹{amount} का आपका रिफ़ंड',
      '₹{amount} वहीं लौटा दिए गए हैं जहाँ से आए थे। बैंक में दिखने में 5 से 7 कामकाजी दिन लग सकते हैं।',
    ],
  },
  deletion_requested: {
    en: [
      'Your Kushal data will be erased',
      'You asked us to delete your account. We will erase it after {when}.',
      'Until then you can withdraw the request in the app, under Settings.',
    ],
    hi: [
      'आपका कुशल डेटा मिटाया जाएगा',
      'आपने खाता हटाने को कहा है। हम इसे {when} के बाद मिटा देंगे।',
      'तब तक आप ऐप की सेटिंग में अनुरोध वापस ले सकते हैं।',
    ],
  },
  deletion_done: {
    en: [
      'Your Kushal data is erased',
      'Your account, your family’s details and your records are erased, and this address goes with this mail.',
      'Amounts and payment references remain, tied to nobody.',
    ],
    hi: [
      'आपका कुशल डेटा मिटा दिया गया है',
      'आपका खाता, परिवार की जानकारी और रिकॉर्ड मिटा दिए गए हैं। इस मेल के साथ यह पता भी मिट जाएगा।',
      'रकम और भुगतान के संदर्भ रहेंगे, पर किसी के नाम से जुड़े नहीं।',
    ],
  },
};

export const mailContent = message => {
  const [subject, ...paragraphs] = MAIL_TEMPLATES[message.template][message.language].map(line =>
    fillTemplate(line, message)
  );
  return { subject, text: paragraphs.join('\n\n') };
};
