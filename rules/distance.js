const EARTH_RADIUS_KM = 6371;
const CITY_REACH_KM = 60;

const radians = degrees => (degrees * Math.PI) / 180;
const haversine = degrees => Math.sin(radians(degrees) / 2) ** 2;

/** As the crow flies, between two `{ lat, lon }`. */
export const distanceKm = (from, to) => {
  const across = Math.cos(radians(from.lat)) * Math.cos(radians(to.lat));
  const chord = haversine(to.lat - from.lat) + across * haversine(to.lon - from.lon);
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(chord));
};

export const isInCity = (place, city) => distanceKm(place, city) <= CITY_REACH_KM;
