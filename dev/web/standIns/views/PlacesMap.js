import { View } from 'react-native';

import { Streets } from './Streets.js';

/** Spreads values between two percentages; a lone value sits in the middle. */
const spread = (values, from, to) => {
  const low = Math.min(...values);
  const span = Math.max(...values) - low;
  return value => from + (to - from) * (span === 0 ? 0.5 : (value - low) / span);
};

const Pin = ({ title, x, y, isSelected, onPress }) => (
  <button
    className="pin"
    style={{ '--x': `${x}%`, top: `${y}%` }}
    aria-label={title}
    aria-pressed={isSelected}
    onClick={onPress}
  >
    {isSelected && <span>{title}</span>}
    <svg viewBox="0 0 32 40" aria-hidden>
      <path d="M16 38C8 28 2 23 2 15.5a14 13.5 0 0 1 28 0C30 23 24 28 16 38Z" />
      <path d="M16 10.5v10M11 15.5h10" strokeWidth="3.5" />
    </svg>
  </button>
);

export const PlacesMap = ({ places, selectedId, onSelect, label, style }) => {
  const lons = places.map(place => place.lon);
  const lats = places.map(place => place.lat);
  const across = spread(lons, 14, 86);
  const down = spread(lats, 88, 34);

  return (
    <View style={style}>
      <div className="stand-in-fill stand-in-map" role="group" aria-label={label}>
        <Streets />
        {places.map(({ id, lat, lon, title }) => (
          <Pin
            key={id}
            title={title}
            x={across(lon)}
            y={down(lat)}
            isSelected={id === selectedId}
            onPress={() => onSelect?.(id)}
          />
        ))}
      </div>
    </View>
  );
};
