/** The page that a customer sees after paying: a title and a line for each outcome. */
export const RETURN_PAGE_WORDS = {
  en: {
    back: 'Back to Kushal',
    close: 'You can also close this page.',
    order: ['Payment received', 'Your order is placed. Follow it in the app.'],
    teleconsult: ['Payment received', 'Your teleconsult is booked. Join it from the app.'],
    confirming: [
      'Confirming your payment',
      'This can take a minute. Do not pay again: the app will show it once it is confirmed.',
    ],
    refunded: [
      'Your money is coming back',
      'The order or booking had ended, so we are refunding it in full. That takes 5 to 7 working days.',
    ],
    unknown: [
      'We could not check this payment',
      'Open the app to see where it stands. Money that was taken shows there by itself.',
    ],
  },
  hi: {
    back: 'कुशल पर लौटें',
    close: 'आप यह पेज बंद भी कर सकते हैं।',
    order: ['भुगतान मिल गया', 'आपका ऑर्डर हो गया है। आगे की जानकारी ऐप में देखें।'],
    teleconsult: ['भुगतान मिल गया', 'आपका टेली-परामर्श बुक हो गया है। ऐप से उसमें जुड़ें।'],
    confirming: [
      'भुगतान की पुष्टि हो रही है',
      'इसमें एक मिनट लग सकता है। दोबारा भुगतान न करें: पुष्टि होते ही यह ऐप में दिखेगा।',
    ],
    refunded: [
      'आपका पैसा लौटाया जा रहा है',
      'ऑर्डर या बुकिंग खत्म हो चुकी थी, इसलिए पूरी रकम लौटाई जा रही है। इसमें 5 से 7 कामकाजी दिन लगते हैं।',
    ],
    unknown: [
      'इस भुगतान की जाँच नहीं हो सकी',
      'स्थिति देखने के लिए ऐप खोलें। पैसा कटा होगा तो वहाँ अपने आप दिखेगा।',
    ],
  },
};
