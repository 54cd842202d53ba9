import { fixedWeather } from '../standIns/weather.js';
import { makeCity, makePatient } from '../support/make.js';
import { expect, test } from './support/journey.js';

const DELHI = { id: 'del', name: 'Delhi', lat: 28.61, lon: 77.21 };
const NOIDA = { latitude: 28.54, longitude: 77.39 };
const WHITEFIELD = { latitude: 12.97, longitude: 77.75 };
const LEH = { latitude: 34.15, longitude: 77.58 };

test('the card follows the phone until a city is picked', async ({ open, world }) => {
  await makeCity(world, { id: 'blr' });
  await makeCity(world, DELHI);
  const patient = await makePatient(world);
  const meera = await open(patient, { permissions: ['geolocation'], geolocation: LEH });
  const travelTo = async place => {
    await meera.page.context().setGeolocation(place);
    await meera.returnToApp();
  };
  await meera.sees('Kushal is not in your area yet');

  await travelTo(NOIDA);
  await meera.tap(/348 Very poor Typical for January/);
  await meera.sees('we cannot say what the air is like today');
  await meera.doesNotSee('N95');
  await meera.tap('Back');

  await travelTo(WHITEFIELD);
  await meera.tap('Bengaluru, change city');
  await meera.tap('Delhi');
  await meera.sees('Very poor');
  await meera.returnToApp();
  await meera.sees('Very poor');
  expect((await patient.get('/me')).cityId).toBe('del');
});

test.describe(() => {
  test.use({ worldOptions: { weather: fixedWeather } });

  test('without location the card asks for a city, and a slow answer counts as offline', async ({
    open,
    world,
  }) => {
    await makeCity(world, { id: 'blr' });
    const meera = await open(await makePatient(world), { permissions: [] });
    await meera.sees('Kushal cannot use your location');

    await meera.page.route('**/weather?*', () => {}, { times: 1 });
    await meera.tap('Pick a city');
    await meera.tap('Bengaluru');
    await expect(meera.control(/^Calculators/)).toBeEnabled();
    await expect(meera.text("You're offline")).toBeVisible({ timeout: 10_000 });

    await meera.tap('Retry');
    await expect(meera.control(/27°C.*84 Satisfactory.*The air is fine/)).toBeVisible();

    await meera.setOffline(true);
    await meera.sees("You're offline. The forecast returns");
    await meera.doesNotSee('27°C');
  });
});
