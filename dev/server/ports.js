import { once } from 'node:events';
import { createServer } from 'node:net';

import { blameSetting } from '../../server/settings.js';

const LOOPBACK = '127.0.0.1';

const ifFree = async (port, host) => {
  const probe = createServer().listen({ port, host: host || LOOPBACK });
  await once(probe, 'listening');
  await once(probe.close(), 'close');
  return port;
};

/** Tries the ports at once, so that nobody waits for the demo data to learn that one is taken. */
export const choosePorts = async ({ HOST, PORT, PREVIEW_PORT }) => {
  const api = await ifFree(Number(PORT || 4000), HOST).catch(blameSetting('PORT'));
  const preview = await ifFree(Number(PREVIEW_PORT || 5173), HOST).catch(
    blameSetting('PREVIEW_PORT')
  );

  // Any port will do for the processor, but the same one keeps payment links alive over a restart.
  const usual = api + 100;
  const processor = usual === preview ? 0 : await ifFree(usual).catch(() => 0);
  return { api, preview, processor };
};
