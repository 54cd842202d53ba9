import { TEST_LOGINS } from '../../dev/demo/testLogins.js';
import { capture } from './support/capture.js';
import { tour } from './support/tour.js';

const choose = async (person, name) => {
  await person.tap(/^For, /);
  await person.tap(new RegExp(`^${name}`));
};

tour('the five calculators', async ({ open }) => {
  const meera = await open(TEST_LOGINS.patient);
  await meera.tap(/^Calculators/);
  await choose(meera, 'Arun');
  for (const tab of ['BMI', 'BMR', 'Body fat', 'Ideal weight', 'Calories']) {
    await meera.tap(tab);
    await meera.tap('Calculate');
    await meera.sees('Save for Arun');
    const name = `calculator-${tab.toLowerCase().replace(' ', '-')}`;
    await capture(meera, name, { withStates: tab === 'BMI' });
  }
  await meera.tap(/^Activity, /);
  await capture(meera, 'calculator-activity');
});

tour('wrong inputs, a child’s result, and history', async ({ open }) => {
  const meera = await open(TEST_LOGINS.patient);
  await meera.tap(/^Calculators/);
  await meera.tap('Body fat');
  await meera.tap('ft, in');
  await meera.type('Waist', '102.5');
  await meera.tap('Calculate');
  await capture(meera, 'calculator-errors');

  await meera.tap('BMI');
  await choose(meera, 'Diya');
  await meera.tap('Calculate');
  await meera.tap('Save for Diya');
  await capture(meera, 'calculator-child');

  await choose(meera, 'Arun');
  await meera.tap('See past entries');
  await capture(meera, 'calculator-history', { withStates: true });
  await meera.tap(/^Delete 22.9/);
  await capture(meera, 'calculator-history-delete');
  await meera.tap('Go back');
  await meera.tap('BMR');
  await capture(meera, 'calculator-history-empty');
});
