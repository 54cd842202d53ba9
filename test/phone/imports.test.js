import assert from 'node:assert/strict';
import { realpathSync } from 'node:fs';
import { test } from 'node:test';

import { exportsOf, importsOf, resolverFor } from './moduleNames.js';
import { filesUnder, PLATFORMS } from './tools.js';

/** React chooses its exports as it loads, so they cannot be read from its source. */
const NOT_CHECKED = /^(\.|react$|react\/)/;

const fromLibraries = [...filesUnder('src/native', '.js'), 'dev/phone/push.js']
  .flatMap(file => importsOf(file).map(imported => ({ file, ...imported })))
  .filter(({ source }) => !NOT_CHECKED.test(source));

const unexported = (imports, platform) => {
  const resolve = resolverFor(platform);
  const sources = [...new Set(imports.map(({ source }) => source))];
  const from = realpathSync('package.json');
  const names = new Map(sources.map(source => [source, exportsOf(resolve(source, from), resolve)]));
  return imports.filter(({ source, name }) => !names.get(source).includes(name));
};

for (const platform of PLATFORMS) {
  test(`adapters import only names that their libraries export on ${platform}`, () => {
    assert.deepEqual(unexported(fromLibraries, platform), []);
  });
}

test('that check sees a require, and refuses a missing default or a mere type', () => {
  const wrong = [
    { source: '@dr.pogodin/react-native-fs', name: 'default' },
    { source: 'react-native-image-picker', name: 'ImagePickerResponse' },
  ];
  assert.ok(fromLibraries.some(({ name }) => name === 'getCrashlytics'));
  assert.deepEqual(unexported(wrong, 'android'), wrong);
});
