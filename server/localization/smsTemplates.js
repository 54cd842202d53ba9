import { fillTemplate } from './fillTemplate.js';

/** An operator registers these under India's DLT rules, so a changed text needs registering again. */
export const SMS_TEMPLATES = {
  sign_in_code: {
    en: '{code} is your Kushal sign-in code. It works for 5 minutes. Never share it.',
    hi: '{code} आपका कुशल साइन-इन कोड है। यह 5 मिनट चलेगा। किसी को न बताएँ।',
  },
  appointment_reminder: {
    en: 'Reminder: your Kushal appointment is on {when}. The details are in the app.',
    hi: 'याद रहे: आपका कुशल अपॉइंटमेंट {when} को है। पूरी जानकारी ऐप में है।',
  },
  appointment_cancelled: {
    en: 'Your Kushal appointment on {when} is cancelled. You can pick another time in the app.',
    hi: '{when} का आपका कुशल अपॉइंटमेंट रद्द हो गया है। ऐप में दूसरा समय चुन सकते हैं।',
  },
  call_ready: {
    en: 'Your Kushal teleconsult is ready. Open the app and tap Join call.',
    hi: 'आपका कुशल टेली-परामर्श तैयार है। ऐप खोलकर कॉल से जुड़ें।',
  },
  order_rejected: {
    en: 'The pharmacy could not take your Kushal order {order}. Your money is being refunded.',
    hi: 'फ़ार्मेसी आपका कुशल ऑर्डर {order} नहीं ले सकी। आपके पैसे लौटाए जा रहे हैं।',
  },
  order_cancelled: {
    en: 'Your Kushal order {order} is cancelled. Anything you paid is being refunded.',
    hi: 'आपका कुशल ऑर्डर {order} रद्द हो गया है। चुकाई हुई रकम लौटाई जा रही है।',
  },
  refill_due: {
    en: 'Your monthly refill is due. Open Kushal to order it again.',
    hi: 'आपकी मासिक दवा मँगाने का समय हो गया है। फिर से ऑर्डर के लिए कुशल खोलें।',
  },
};

export const smsText = message =>
  fillTemplate(SMS_TEMPLATES[message.template][message.language], message);
