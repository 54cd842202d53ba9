import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';

import phone from '../../phone.config.js';

const [platform, ...options] = process.argv.slice(2);
const { apiUrl } = phone.debugSettings();

const reactNative = (...args) =>
  spawn(process.execPath, ['node_modules/react-native/cli.js', ...args], { stdio: 'inherit' });

/** Makes this computer's localhost the phone's too, so the server can stay on loopback. */
const sharePorts = () => {
  const { ANDROID_HOME } = process.env;
  const adb = ANDROID_HOME ? join(ANDROID_HOME, 'platform-tools', 'adb') : 'adb';
  const share = port => spawnSync(adb, ['reverse', `tcp:${port}`, `tcp:${port}`]).status === 0;
  return phone.devPorts.every(share);
};

const health = await fetch(`${apiUrl}/health`).catch(() => null);
if (!health?.ok) {
  console.error(`Kushal's server does not answer at ${apiUrl}. Start "npm run dev" first.`);
  process.exit(1);
}

// Before, for a phone that is plugged in; again after, for an emulator that the build starts.
if (platform === 'android') sharePorts();
const metro = reactNative('start');
const [exitCode] = await once(reactNative(`run-${platform}`, '--no-packager', ...options), 'exit');

if (exitCode !== 0) {
  metro.kill();
  process.exitCode = 1;
} else if (platform === 'android' && !sharePorts()) {
  console.error('"adb reverse" failed. Set ANDROID_HOME, and ANDROID_SERIAL with several phones.');
}
