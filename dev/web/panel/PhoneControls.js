import { useSyncExternalStore } from 'react';

const LOCATIONS = {
  'Ask the browser': 'browser',
  'Bengaluru, Jayanagar': { lat: 12.925, lon: 77.594 },
  'Delhi, Saket': { lat: 28.524, lon: 77.207 },
  'Lucknow, Hazratganj': { lat: 26.85, lon: 80.947 },
  'Far from any city': { lat: 34.16, lon: 77.58 },
  Denied: 'denied',
};

const nameOf = location =>
  Object.keys(LOCATIONS).find(name => JSON.stringify(LOCATIONS[name]) === JSON.stringify(location));

const Select = ({ label, names, value, onChange }) => (
  <label>
    {label}
    <select value={value} onChange={({ target }) => onChange(target.value)}>
      {names.map(name => (
        <option key={name}>{name}</option>
      ))}
    </select>
  </label>
);

export const PhoneControls = ({ controls, sizes, size, onSize }) => {
  const { offline, location } = useSyncExternalStore(controls.subscribe, controls.get);
  return (
    <section>
      <h2>Device</h2>
      <Select label="Size" names={sizes} value={size} onChange={onSize} />
      <Select
        label="Location"
        names={Object.keys(LOCATIONS)}
        value={nameOf(location)}
        onChange={name => controls.set({ location: LOCATIONS[name] })}
      />
      <label>
        Offline
        <input
          type="checkbox"
          role="switch"
          checked={offline}
          onChange={() => controls.set({ offline: !offline })}
        />
      </label>
    </section>
  );
};
