import { readdirSync } from 'node:fs';

import { api } from '../../src/api/api';

jest.mock('axios', () => jest.fn());

// RTK Query keeps the first of two endpoints with one name, and says nothing.
test('no two endpoints share a name', () => {
  const { injectEndpoints } = api;
  api.injectEndpoints = options => injectEndpoints({ ...options, overrideExisting: 'throw' });

  for (const file of readdirSync('src/api')) {
    expect(() => jest.requireActual(`../../src/api/${file}`)).not.toThrow();
  }
  expect(api.endpoints).toHaveProperty('recordChanges');
});
