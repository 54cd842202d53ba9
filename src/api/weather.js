import { SECOND } from '../../rules/time';
import { api } from './api';

export const { useWeatherQuery } = api.injectEndpoints({
  endpoints: build => ({
    weather: build.query({
      query: cityId => ({ url: '/weather', params: { cityId }, timeout: 5 * SECOND }),
    }),
  }),
});
