import { makePatient, newPhone } from '../support/make.js';
import { expect, test } from './support/journey.js';

const calculate = async (person, fields = {}) => {
  for (const [label, text] of Object.entries(fields)) await person.type(label, text);
  await person.tap('Calculate');
};

const resultOf = person => person.page.getByRole('status').filter({ hasText: /\d/ });

test('acceptance check 10: 70 kg and 175 cm give a BMI of 22.9, normal', async ({ open }) => {
  const arun = await open({ phone: newPhone() });
  await arun.tap(/^Calculators/);
  await calculate(arun, { Weight: '70', Height: '175' });
  await expect(resultOf(arun)).toHaveText(/^22\.9\W*Normal/);
});

test('the forms refuse the impossible, do not judge a child, and save once, offline too', async ({
  open,
  world,
}) => {
  const patient = await makePatient(world);
  const toddler = { name: 'Ira', relation: 'child', dob: '2024-07-07', sex: 'female' };
  await patient.post('/members', { ...toddler, heightCm: 90 });
  const savedWeights = async () =>
    (await patient.get('/metrics')).items.map(({ inputs }) => inputs.weightKg);
  const meera = await open(patient);
  await meera.tap(/^Calculators/);

  await calculate(meera, { Weight: '301', Height: '175' });
  await meera.sees('Enter 2 to 300 kg.');
  await meera.tap('ft, in');
  await expect(meera.field('Inches')).toHaveValue('8.9');

  await meera.tap('Calories');
  await meera.tap('Male');
  await meera.tap(/^Activity/);
  await meera.tap(/^Moderately active/);
  await calculate(meera, { Weight: '70', Age: '30' });
  await expect(resultOf(meera)).toHaveText(/^2,556/);

  await meera.tap('Body fat');
  await calculate(meera, { Neck: '38', Waist: '85' });
  await expect(resultOf(meera)).toHaveText(/^16\.9%/);
  await calculate(meera, { Waist: '38' });
  await meera.sees('Check your measurements');
  await expect(resultOf(meera)).toHaveCount(0);

  await meera.tap('BMI');
  await calculate(meera, { Weight: '70,5' });
  await meera.tap('Save for Meera');
  await expect.poll(savedWeights).toEqual([70.5]);

  await meera.setOffline(true);
  await calculate(meera, { Weight: '80' });
  await meera.tap('Save for Meera');
  await meera.restart();
  await meera.tap(/^Calculators/);
  await expect(meera.field('Weight')).toHaveValue('80');
  await meera.tap('See past entries');
  await meera.sees('Waiting to send');
  await expect(meera.control(/^Delete/)).toHaveCount(2);

  await meera.setOffline(false);
  await meera.returnToApp();
  await meera.doesNotSee('Waiting to send');
  await meera.tap(/^Delete 23\.0/);
  await meera.tap('Delete');
  await meera.doesNotSee('23.0');
  expect(await savedWeights()).toEqual([80]);

  await meera.tap('Back');
  await meera.tap(/^For, /);
  await meera.tap(/^Ira/);
  await calculate(meera, { Weight: '12.5' });
  await expect(resultOf(meera)).toHaveText(/^15\.4/);
  await meera.doesNotSee('Underweight');
});
