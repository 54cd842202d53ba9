// What a phone build is told, from the environment and then `.env`. Babel and Gradle both read it.
const { existsSync, readFileSync } = require('node:fs');
const { join } = require('node:path');
const { parseEnv } = require('node:util');

const envFile = join(__dirname, '.env');
const env = { ...(existsSync(envFile) && parseEnv(readFileSync(envFile, 'utf8'))), ...process.env };

const mapsKey = env.KUSHAL_MAPS_KEY || '';
const apiPort = env.PORT || 4000;
const releaseUrl = env.KUSHAL_API_URL || '';
const debugUrl = env.KUSHAL_DEV_API_URL || `http://127.0.0.1:${apiPort}`;

const settingsFor = url => ({
  apiUrl: new URL(url).href.replace(/\/$/, ''),
  hasMapsKey: mapsKey !== '',
});

const releaseSettings = () => {
  if (!URL.canParse(releaseUrl) || new URL(releaseUrl).protocol !== 'https:') {
    throw new Error("A release needs KUSHAL_API_URL: your server's https:// address.");
  }
  return settingsFor(releaseUrl);
};

module.exports = {
  releaseSettings,
  debugSettings: () => settingsFor(debugUrl),
  mapsKey,
  /** The API and the stand-in payment page of `npm run dev`. */
  devPorts: [apiPort, Number(apiPort) + 100],
  /** Changes whenever a bundle would, so that neither Metro nor Gradle reuses a stale one. */
  cacheKey: [releaseUrl, debugUrl, mapsKey !== ''].join(),
};
