import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

const findChromium = () => {
  const { CHROMIUM_PATH, PATH } = process.env;
  const candidates = NAMES.flatMap(name => PATH.split(delimiter).map(folder => join(folder, name)));
  const path = CHROMIUM_PATH || candidates.find(existsSync);
  if (!path) throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  return path;
};

/** The machine's own Chromium, with a made-up camera and microphone, able to call itself. */
export const launchOptions = {
  executablePath: findChromium(),
  args: [
    '--use-fake-device-for-media-stream',
    '--allow-loopback-in-peer-connection',
    '--disable-features=WebRtcHideLocalIpsWithMdns',
    '--disable-gpu',
    '--disable-quic',
  ],
};
