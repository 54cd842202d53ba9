import { createServer } from 'vite';

import { TEST_LOGINS } from './demo/testLogins.js';
import { apiProxy, VITE_CONFIG } from './previewOptions.js';

const INBOX_LENGTH = 20;

/** What the panel beside the app shows. */
const panelData = ({ sms, mail }) => ({
  name: 'panel-data',
  configureServer: ({ middlewares }) => {
    middlewares.use('/panel.json', (request, response) => {
      const latest = inbox => inbox?.sent.slice(-INBOX_LENGTH).reverse() ?? [];
      response.setHeader('content-type', 'application/json');
      response.end(JSON.stringify({ logins: TEST_LOGINS, sms: latest(sms), mail: latest(mail) }));
    });
  },
});

/** Serves the app's screens to a browser, reloading as they are edited. */
export const startPreview = async (apiServer, port) => {
  const { context, listeningOrigin } = apiServer;
  const preview = await createServer({
    configFile: VITE_CONFIG,
    plugins: [panelData(context)],
    server: {
      host: context.settings.host,
      port,
      strictPort: true,
      proxy: apiProxy(listeningOrigin),
      warmup: { clientFiles: ['./main.js'] },
    },
  });
  return preview.listen();
};
