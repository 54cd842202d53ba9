const FILLERS = 'dr doctor doctors specialist specialists डॉ डॉक्टर विशेषज्ञ रोग का के की'.split(' ');

/** A part of a specialty's name, and what families call that specialty. */
const EVERYDAY_NAMES = {
  cardio: 'heart दिल हृदय',
  dent: 'teeth tooth dental दंत दाँत दांत दाँतों दांतों',
  dermat: 'skin hair त्वचा चर्म स्किन',
  'endocrin|diabet': 'diabetes sugar thyroid शुगर मधुमेह थायराइड',
  '\\ment\\M|laryng': 'ear nose throat कान नाक गला गले',
  gastro: 'stomach liver पेट',
  '(general|internal|family) (med|phys|pract)': 'physician gp fever बुखार सामान्य',
  'gyna?ec|obstet': 'women pregnancy स्त्री महिला',
  nephro: 'kidney किडनी गुर्दा',
  neuro: 'brain nerve दिमाग',
  ophthal: 'eye eyes आँख आंख आँखों आंखों',
  'orthopa?ed': 'bone bones joint knee हड्डी',
  'pa?ediatr': 'child children kids baby बच्चे बच्चों शिशु',
  psych: 'mental मानसिक',
  pulmon: 'lung lungs chest asthma दमा फेफड़ों',
  surg: 'surgeon surgeons सर्जन',
};

const SPECIALTY_CALLED = new Map(
  Object.entries(EVERYDAY_NAMES).flatMap(([specialty, names]) =>
    names.split(' ').map(name => [name, specialty])
  )
);

/** "Pediatrician" finds Paediatrics. A short word must begin one, or "ENT" would find Dentistry. */
const asSpelled = word => {
  const stem = word.replace(/(?<=.{4})(ist|ician)s?$/, '').replace(/a?e/g, 'a?e');
  return word.length <= 3 ? `(^|[^a-z])${stem}` : stem;
};

/** A PostgreSQL regular expression for each word of a search for doctors. */
export const searchPatterns = (text = '') =>
  (text.toLowerCase().match(/[\p{L}\p{M}\p{N}]+/gu) ?? [])
    .filter(word => !FILLERS.includes(word))
    .map(word => [asSpelled(word), SPECIALTY_CALLED.get(word)].filter(Boolean).join('|'));
