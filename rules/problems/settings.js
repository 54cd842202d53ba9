export const settingsProblems = {
  bad_email: {
    status: 400,
    en: 'Enter an e-mail address such as name@example.com.',
    hi: 'name@example.com जैसा ई-मेल पता डालें।',
  },
  mail_off: {
    status: 409,
    en: 'This Kushal does not send e-mail. Receipts are in the app.',
    hi: 'यह कुशल ई-मेल नहीं भेजता। रसीदें ऐप में हैं।',
  },
};
