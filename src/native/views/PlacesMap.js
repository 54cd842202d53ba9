import { useEffect, useRef } from 'react';
import MapView, { Marker } from 'react-native-maps';
import { useTheme } from 'react-native-paper';

/** About two kilometres, so that a lone place shows with its neighbourhood. */
const SMALLEST_SPAN = 0.02;
const MARGIN = 1.5;

const cover = degrees => {
  const [low, high] = [Math.min(...degrees), Math.max(...degrees)];
  return [(low + high) / 2, Math.max((high - low) * MARGIN, SMALLEST_SPAN)];
};

const regionAround = places => {
  const [latitude, latitudeDelta] = cover(places.map(place => place.lat));
  const [longitude, longitudeDelta] = cover(places.map(place => place.lon));
  return { latitude, longitude, latitudeDelta, longitudeDelta };
};

const Pin = ({ place: { id, lat, lon, title }, isSelected, onSelect }) => {
  const { colors } = useTheme();
  const marker = useRef(null);

  useEffect(() => {
    if (isSelected) marker.current?.showCallout();
  }, [isSelected]);

  return (
    <Marker
      ref={marker}
      coordinate={{ latitude: lat, longitude: lon }}
      title={title}
      pinColor={colors.primary}
      onPress={() => onSelect?.(id)}
    />
  );
};

export const PlacesMap = ({ places, selectedId, onSelect, label, style }) => (
  <MapView
    // New results frame the map afresh; the same ones leave it where the user moved it.
    key={places.map(place => place.id).join()}
    initialRegion={places.length > 0 ? regionAround(places) : undefined}
    toolbarEnabled={false}
    rotateEnabled={false}
    pitchEnabled={false}
    accessibilityLabel={label}
    style={style}
  >
    {places.map(place => (
      <Pin key={place.id} place={place} isSelected={place.id === selectedId} onSelect={onSelect} />
    ))}
  </MapView>
);
