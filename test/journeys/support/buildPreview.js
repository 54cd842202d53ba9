import { build } from 'vite';

import { VITE_CONFIG } from '../../../dev/previewOptions.js';

export default async function buildPreview() {
  await build({ configFile: VITE_CONFIG });
}
