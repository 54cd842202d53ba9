import { once } from 'node:events';
import { createServer } from 'node:net';

import { blameSetting, readSettings } from '../../server/settings.js';

const ifFree = async (port, host) => {
  const probe = createServer().listen({ port, host });
  await once(probe, 'listening');
  await once(probe.close(), 'close');
  return port;
};

/** Tries the ports at once, so that nobody waits for the demo data to learn that one is taken. */
export const choosePorts = async env => {
  const { host, port } = readSettings(env, ['HOST', 'PORT']);
  const previewPort = Number(env.PREVIEW_PORT || 5173);
  const api = await ifFree(port, host).catch(blameSetting('PORT'));
  const preview = await ifFree(previewPort, host).catch(blameSetting('PREVIEW_PORT'));

  // Any port will do for the processor, but the same one keeps payment links alive over a restart.
  const usual = api + 100;
  const processor = usual === preview ? 0 : await ifFree(usual, '127.0.0.1').catch(() => 0);
  return { api, preview, processor };
};
