import { preview } from 'vite';

import { apiProxy, letBrowsersDownload, VITE_CONFIG } from '../../../dev/previewOptions.js';

/** Makes a world listen, and serves the built app in front of it. */
export const servePreview = async ({ server, settings }) => {
  letBrowsersDownload(server);
  await server.listen({ host: settings.host, port: settings.port });
  const site = await preview({
    configFile: VITE_CONFIG,
    configLoader: 'native',
    logLevel: 'silent',
    preview: { host: settings.host, port: 0, proxy: apiProxy(settings.publicUrl) },
  });
  return { url: `${site.resolvedUrls.local[0]}?app`, close: () => site.close() };
};
