import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { statSync } from 'node:fs';
import { relative } from 'node:path';
import { test } from 'node:test';

import { OUT, PLATFORMS, reactNative, readJson, readText, runNode } from './tools.js';

const MB = 1024 * 1024;
const LARGEST_BYTECODE_MB = 8;
const API_URL = 'https://kushal.example';
const DEVELOPMENT_ONLY = /^(dev|test|bench|server|node_modules\/@notifee)\//;
const HERMES_BUILD = process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
const HERMES = `node_modules/hermes-compiler/hermesc/${HERMES_BUILD}/hermesc`;

const bundle = ({ platform, entry, isDev }) => {
  const file = `${OUT}/${platform}.${isDev ? 'debug' : 'release'}.bundle`;
  reactNative(
    [
      ...['bundle', '--platform', platform, '--entry-file', entry, '--dev', String(isDev)],
      ...['--minify', 'false', '--bundle-output', file, '--sourcemap-output', `${file}.map`],
    ],
    { KUSHAL_API_URL: `${API_URL}/` }
  );
  return { file, sources: readJson(`${file}.map`).sources.map(source => relative('.', source)) };
};

for (const platform of PLATFORMS) {
  test(`the ${platform} release bundle`, async t => {
    const { file, sources } = bundle({ platform, entry: 'index.js', isDev: false });

    await t.test('holds the real adapters and nothing meant for development', () => {
      assert.ok(sources.includes('src/native/createNativeServices.js'));
      assert.deepEqual(
        sources.filter(source => DEVELOPMENT_ONLY.test(source)),
        []
      );
    });

    await t.test("takes the server's address from the build's settings", () => {
      assert.ok(readText(file).includes(`apiUrl: "${API_URL}"`));
    });

    await t.test(`compiles to at most ${LARGEST_BYTECODE_MB} MB of Hermes bytecode`, compiling => {
      execFileSync(HERMES, [
        '-O',
        '-w',
        '-emit-binary',
        '-output-source-map',
        '-out',
        `${file}.hbc`,
        file,
      ]);
      const megabytes = statSync(`${file}.hbc`).size / MB;
      compiling.diagnostic(`${platform} bytecode: ${megabytes.toFixed(2)} MB`);
      assert.ok(megabytes <= LARGEST_BYTECODE_MB);
    });
  });
}

test('the development entry bundles, with notifee', () => {
  const { sources } = bundle({ platform: 'android', entry: 'dev/phone/index.js', isDev: true });
  assert.ok(sources.some(source => source.startsWith('node_modules/@notifee/')));
});

test('a release refuses an address that is missing or not https', () => {
  const compileEntry = ['--eval', "require('@babel/core').transformFileSync('index.js')"];
  for (const KUSHAL_API_URL of ['', 'kushal.example', 'http://kushal.example']) {
    assert.throws(() => runNode(compileEntry, { KUSHAL_API_URL }), /needs KUSHAL_API_URL/);
  }
});
