/** The texts that an operator registers under India's DLT rules, which must match exactly. */
const SMS_TEMPLATES = {
  sign_in_code: {
    en: ({ code }) =>
      `${code} is your Kushal sign-in code. It works for 5 minutes. Never share it.`,
    hi: ({ code }) => `${code} आपका कुशल साइन-इन कोड है। यह 5 मिनट चलेगा। किसी को न बताएँ।`,
  },
};

export const smsText = ({ template, details, language }) =>
  SMS_TEMPLATES[template][language](details);
