import { TEST_LOGINS } from '../../dev/demo/testLogins.js';
import { makeCity, newPhone } from '../support/make.js';
import { capture } from './support/capture.js';
import { tour } from './support/tour.js';

tour('weather, from readings and from typical figures', async ({ open }) => {
  const meera = await open(TEST_LOGINS.patient);
  await meera.sees('Partly cloudy');
  await capture(meera, 'weather-card');

  await meera.tap(/change city$/);
  await meera.tap('Delhi');
  await meera.tap(/Very poor/);
  await capture(meera, 'weather', { withStates: true });

  await meera.tap('Back');
  await meera.tap(/change city$/);
  await meera.tap('Lucknow');
  await meera.sees('Typical for January');
  await capture(meera, 'weather-card-typical');
  await meera.tap(/Typical for January/);
  await capture(meera, 'weather-typical');
});

tour('weather, with no city and with no data', async ({ open, world }) => {
  await makeCity(world, { name: 'Mysuru' });
  const newcomer = await open({ phone: newPhone() });
  await newcomer.sees('Weather and air quality');
  await capture(newcomer, 'weather-card-no-city');

  await newcomer.tap('Pick a city');
  await newcomer.tap('Mysuru');
  await newcomer.sees('no data for this city');
  await capture(newcomer, 'weather-card-no-data');
});
