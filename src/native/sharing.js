import { copyFile } from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';

import { toPath, toUri } from './fileUris.js';

/** Short enough for a file system's 255 bytes in any script. */
const LONGEST_NAME = 60;

/** The receiving app shows this name, and trusts its extension. */
const fileNameFor = (name, mime) => {
  const title = name.replace(/\.(pdf|jpe?g|png|heic)$/i, '').replace(/[\s/\\:*?"<>|#%]+/g, ' ');
  const stem = Array.from(title).slice(0, LONGEST_NAME).join('').trim() || 'Kushal';
  return `${stem}.${mime.split('/')[1].replace('jpeg', 'jpg')}`;
};

export const createSharing = scratch => ({
  sendCopy: async ({ uri, name, mime }) => {
    try {
      // Android shares only from the cache, and the receiver may read it after the sheet closes.
      const copy = await scratch.newPath(fileNameFor(name, mime));
      await copyFile(toPath(uri), copy);
      const { success } = await Share.open({ url: toUri(copy), type: mime, failOnCancel: false });
      return { status: success ? 'sent' : 'cancelled' };
    } catch {
      return { status: 'failed' };
    }
  },
});
