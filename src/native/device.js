import { I18nManager, Linking, Platform, Settings } from 'react-native';

const didOpen = opening =>
  opening.then(
    () => true,
    () => false
  );

const language = () => {
  const locale =
    Platform.OS === 'ios'
      ? Settings.get('AppleLanguages')?.[0]
      : I18nManager.getConstants().localeIdentifier;
  return (locale ?? 'en').split(/[-_]/, 2).join('-');
};

const directionsUrl = ({ lat, lon, label }) => {
  // Android ends the label at the first bracket.
  const name = encodeURIComponent(label.replace(/[()]/g, ''));
  return Platform.OS === 'ios'
    ? `https://maps.apple.com/?ll=${lat},${lon}&q=${name}`
    : `geo:${lat},${lon}?q=${lat},${lon}(${name})`;
};

export const device = {
  language,
  openSettings: () => didOpen(Linking.openSettings()),
  openLink: url => didOpen(Linking.openURL(url)),
  openDirections: place => didOpen(Linking.openURL(directionsUrl(place))),
};
