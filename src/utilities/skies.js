const WORDS = {
  clear: 'clear( sky| skies)?|sunny|fair',
  partlyCloudy: 'partly (cloudy|sunny)',
  cloudy: 'cloudy|clouds|overcast',
  rain: 'rain|rainy|showers?|drizzle',
  storm: 'thunder ?(storms?|showers?)',
  haze: 'haze|hazy',
  fog: 'fog|foggy|mist',
  wind: 'wind|windy',
};
const DEGREE = /^(light|moderate|heavy|shallow|dense|mainly|mostly|generally) /;

/**
 * The icon for a condition in an operator's own words, and the `name` under which it is translated.
 * "Heavy rain" has no name, since the word for rain would leave out what matters.
 */
export const readSky = condition => {
  const words = (condition ?? '').toLowerCase().replace(/[_-]/g, ' ');
  const sky = Object.keys(WORDS).find(name =>
    new RegExp(`^(${WORDS[name]})$`).test(words.replace(DEGREE, ''))
  );
  return { icon: sky ?? 'thermometer', name: DEGREE.test(words) ? undefined : sky };
};
