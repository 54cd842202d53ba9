import { readInputs, startingValues, withHeightIn } from '../../src/pages/calculators/typedInputs';

const NOW = new Date('2027-01-07T03:30:00Z');
const typed = values => ({ ...startingValues({}, [], NOW), ...values });

test('a weight reads the same however its decimals are typed', () => {
  const weights = ['70,5', ' 70.5 ', '७०.५', '70 5', '301', ''];
  expect(weights.map(weightKg => readInputs('bmi', typed({ weightKg })).weightKg)).toEqual([
    70.5,
    70.5,
    70.5,
    null,
    null,
    null,
  ]);
});

test('a height keeps its value in feet and inches, and "5.6" feet is not guessed at', () => {
  const inFeet = typed(withHeightIn('feet', typed({ heightCm: '175' })));
  const heightWith = changes => readInputs('bmi', { ...inFeet, ...changes }).heightCm;

  expect(inFeet).toMatchObject({ feet: '5', inches: '8.9' });
  expect(heightWith({})).toBe(175);
  expect(heightWith({ inches: '' })).toBe(152.4);
  expect(heightWith({ feet: '5.6' })).toBeNull();
  expect(heightWith({ inches: '12' })).toBeNull();
});

test('a form starts from the member and from their latest entry of each measurement', () => {
  const member = { dob: '1984-03-12', sex: 'female', heightCm: 160 };
  const entries = [{ inputs: { weightKg: 61, age: 30 } }, { inputs: { weightKg: 64, neckCm: 33 } }];
  expect(startingValues(member, entries, NOW)).toMatchObject({
    age: '42',
    sex: 'female',
    heightCm: '160',
    weightKg: '61',
    neckCm: '33',
  });
});
