/** A weather service that always gives the same reading. */
export const fixedWeather = {
  current: async () => ({ cityId: 'blr', tempC: 27, aqi: 84, updatedAt: '2025-01-05T08:00:00Z' }),
};
