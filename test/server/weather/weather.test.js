import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';

import { DAY, HOUR } from '../../../rules/time.js';
import { runImport } from '../../../server/admin/imports/runImport.js';
import { sql } from '../../../server/database/sql.js';
import { readWeather } from '../../../server/operations/weather/readWeather.js';
import { TEST_START } from '../../standIns/clock.js';
import { fixedWeather } from '../../standIns/weather.js';
import { makeCity, makePatient } from '../../support/make.js';
import { worldForFile } from '../../support/worldForFile.js';

const HEADINGS = {
  weather: 'city,time,temp c,aqi,condition',
  cpcb: 'city,station,last_update,latitude,longitude,pollutant_id,pollutant_avg',
};

const world = await worldForFile();
const patient = await makePatient(world);
await makeCity(world, { id: 'blr', name: 'Bengaluru' });
await makeCity(world, { id: 'capital', name: 'DELHI' });
await makeCity(world, { id: 'ixu', name: 'Aurangabad', lat: 19.88, lon: 75.34 });

const load = (kind, ...lines) =>
  runImport(world, kind, Buffer.from([HEADINGS[kind], ...lines.flat()].join('\n')));

const assertHas = (actual, expected) => assert.deepEqual(actual, { ...actual, ...expected });

const assertShows = async (cityId, expected) =>
  assertHas(await patient.get(`/weather?cityId=${cityId}`), expected);

const station = (name, figures, changes) => {
  const { city = 'Bengaluru', at = '07-01-2027 08:00:00', place = '12.9,77.6' } = changes ?? {};
  return Object.entries(figures).map(figure => [city, name, at, place, ...figure].join());
};

beforeEach(async () => {
  world.clock.set(TEST_START);
  await world.database.run(sql`delete from weather`);
});

test('with no import, a city has typical figures by its id or name, or else nothing', async () => {
  const typical = { tempSource: 'typical', aqiSource: 'typical', updatedAt: null, forecast: [] };
  await assertShows('blr', { ...typical, tempC: 22.5, aqi: 96 });
  await assertShows('capital', { ...typical, tempC: 13.5, aqi: 348 });
  await assertShows('ixu', { tempC: null, aqi: null, tempSource: null, aqiSource: null });
  await assert.rejects(patient.get('/weather?cityId=nowhere'), { status: 404 });

  world.clock.set('2027-02-01T00:00+05:30');
  await assertShows('capital', { aqi: 200 });
});

test('another weather service can be handed in', async () => {
  const weather = await readWeather({ ...world, weather: fixedWeather }, 'blr');
  assertHas(weather, { tempC: 27, aqi: 84, aqiSource: 'reading', aqiAt: '2025-01-05T08:00:00Z' });
});

test('temperature and AQI each use their newest reading, until it is 24 hours old', async () => {
  await load('weather', 'blr,2027-01-06 22:00,19,140,Fog', 'Bengaluru,7/1/2027 8 am,21.5 °C,,');
  await assertShows('blr', {
    tempC: 21.5,
    tempAt: '2027-01-07T02:30:00.000Z',
    condition: null,
    aqi: 140,
    aqiAt: '2027-01-06T16:30:00.000Z',
  });

  world.clock.advance(13 * HOUR);
  await assertShows('blr', { tempSource: 'reading', aqi: 96, aqiSource: 'typical', aqiAt: null });
});

test('the next five days show their highest forecasts, by India’s calendar', async () => {
  await load('weather', [
    'blr,2027-01-07 23:59,1,1,',
    'blr,2027-01-08 00:00,17,130,Fog',
    'blr,2027-01-08 13:00,28,90,Clear',
    'blr,2027-01-12 23:00,,60,',
    'blr,2027-01-13,2,2,',
  ]);
  await assertShows('blr', {
    aqiSource: 'typical',
    forecast: [
      { date: '2027-01-08', tempC: 28, aqi: 130, condition: 'Clear' },
      { date: '2027-01-12', tempC: null, aqi: 60, condition: null },
    ],
  });
});

test('a forecast never becomes a reading, even if its file is run again', async () => {
  const forecast = 'blr,2027-01-08 08:00,28,130,Clear';
  await load('weather', forecast);
  world.clock.advance(DAY);
  assertHas(await load('weather', forecast), { loaded: 1, added: 0, changed: 0 });
  await assertShows('blr', { tempSource: 'typical', aqiSource: 'typical', forecast: [] });

  await load('weather', 'blr,2027-01-08 08:00,24,,');
  await assertShows('blr', { tempC: 24, aqiSource: 'typical', condition: null });
});

test('faulty weather rows are refused, and zero is a reading', async () => {
  const { loaded, refused } = await load('weather', [
    'blr,2027-01-07 08:00,0,0,',
    'blr,2027-01-07 07:00,81,,',
    'blr,2027-01-07 06:00,,501,',
    'blr,2027-01-07 05:00,,,',
    'Atlantis,2027-01-07 08:00,20,,',
  ]);
  assert.deepEqual([loaded, refused.map(({ line }) => line)], [1, [3, 4, 5, 6]]);
  await assertShows('blr', { tempC: 0, aqi: 0, tempSource: 'reading', aqiSource: 'reading' });
});

test('a city’s AQI is the mean of its complete stations’ highest sub-indices', async () => {
  const high = { PM10: 400, NO2: 9, CO: 9 };
  const lines = [
    ...station('Hebbal', { 'PM2.5': 60, NO2: 20, CO: 101, SO2: 'NA' }),
    ...station('Peenya', { PM10: 80, NO2: 20, OZONE: 30 }, { at: '07-01-2027 07:00:00' }),
    ...station('Peenya', high, { at: '07-01-2027 06:00:00' }),
    ...station('Silent for days', high, { at: '02-01-2027 08:00:00' }),
    ...station('Two pollutants', { ...high, CO: 'NA' }),
    ...station('No particles', { SO2: 400, NO2: 9, CO: 9 }),
    ...station('Not served', high, { city: 'Mysuru' }),
    ...station('In Bihar', high, { city: 'Aurangabad', place: '24.76,84.37' }),
  ];
  await load('weather', 'blr,2027-01-07 08:00,21,,Haze');

  assertHas(await load('cpcb', lines), { loaded: 6, passedOver: 19, refused: [] });
  assertHas(await load('cpcb', lines), { loaded: 6, added: 0, changed: 0 });
  await assertShows('blr', { aqi: 91, aqiAt: '2027-01-07T02:30:00.000Z', tempC: 21 });
  await assertShows('ixu', { aqi: null });
});

test('an old station export loads but is not today’s air, and a future one is refused', async () => {
  const exportOf = at => load('cpcb', station('Hebbal', { PM10: 300, NO2: 9, CO: 9 }, { at }));
  assertHas(await exportOf('07-05-2024 00:00:00'), { loaded: 3 });
  assert.match((await exportOf('01-07-2027 08:00:00')).refused[0].cause, /in the future/);
  await assertShows('blr', { aqi: 96, aqiSource: 'typical' });
});
