import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';

export const OUT = 'out/phone';
export const PLATFORMS = ['android', 'ios'];

export const readText = path => readFileSync(path, 'utf8');
export const readJson = path => JSON.parse(readText(path));

export const filesUnder = (folder, ending) =>
  readdirSync(folder, { recursive: true })
    .filter(name => name.endsWith(ending))
    .map(name => `${folder}/${name}`);

/** Gives what the script printed, or throws with its complaint. */
export const runNode = (args, env) =>
  execFileSync(process.execPath, args, {
    encoding: 'utf8',
    stdio: 'pipe',
    env: { ...process.env, ...env },
  });

export const reactNative = (args, env) =>
  runNode(['node_modules/react-native/cli.js', ...args], env);

/** Each font that Android copies: its family and its file. */
export const androidFonts = () =>
  [...readText('android/app/fonts.gradle').matchAll(/"(.+)": "\.\.\/\.\.\/(.+)"/g)].map(
    ([, family, file]) => ({ family, file })
  );
