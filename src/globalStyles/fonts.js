// PostScript names, one family a weight, which is what both phones can find.
const FAMILIES = {
  en: { heading: 'Bitter-SemiBold', regular: 'NotoSans-Regular', bold: 'NotoSans-SemiBold' },
  hi: {
    heading: 'NotoSansDevanagari-SemiBold',
    regular: 'NotoSansDevanagari-Regular',
    bold: 'NotoSansDevanagari-SemiBold',
  },
};

// Devanagari's vowel signs need room above and below the line.
const LEAST_LEADING = { en: 1, hi: 1.45 };

const SCALE = {
  display: ['heading', 40, 44],
  h1: ['heading', 26, 32],
  h2: ['heading', 21, 26, 0.2],
  h3: ['heading', 18, 24, 0.2],
  h4: ['heading', 16, 22, 0.2],
  bodyLarge: ['regular', 16, 24],
  body: ['regular', 15, 21],
  button: ['bold', 16, 22],
  meta: ['regular', 14, 20],
  caption: ['regular', 13, 18],
};

/** The text variants of a language. */
export const fontsFor = language =>
  Object.fromEntries(
    Object.entries(SCALE).map(([variant, [family, fontSize, lineHeight, letterSpacing = 0]]) => [
      variant,
      {
        fontFamily: FAMILIES[language][family],
        fontWeight: 'normal',
        fontSize,
        lineHeight: Math.max(lineHeight, Math.round(fontSize * LEAST_LEADING[language])),
        letterSpacing: language === 'en' ? letterSpacing : 0,
      },
    ])
  );
