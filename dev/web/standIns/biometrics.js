import { showDialog } from './showDialog.js';

export const biometrics = {
  isAvailable: async () => true,
  confirm: async ({ prompt }) => {
    const note = 'A phone asks for a fingerprint or a face here.';
    return (await showDialog({ title: prompt, note, choices: ['Fail', 'Pass'] })) === 'Pass';
  },
};
