export const calculatorProblems = {
  impossible_result: {
    status: 400,
    en: 'Check your measurements. Together they give no possible result.',
    hi: 'अपने माप जाँच लें। इनसे कोई संभव नतीजा नहीं निकलता।',
  },
};
