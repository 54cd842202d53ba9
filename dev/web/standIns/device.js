import { showDialog } from './showDialog.js';

const explain = async (title, note) => {
  await showDialog({ title, note, choices: ['Close'] });
  return true;
};

export const device = {
  language: () => navigator.language,
  openSettings: () => explain('Phone settings', 'A phone opens Kushal’s permissions here.'),
  openLink: async url => {
    window.open(url, '_blank', 'noopener');
    return true;
  },
  openDirections: ({ lat, lon, label }) =>
    explain(`Directions to ${label}`, `A phone opens its maps app at ${lat}, ${lon}.`),
};
