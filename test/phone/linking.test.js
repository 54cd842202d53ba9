import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { test } from 'node:test';

import { filesUnder, OUT, PLATFORMS, reactNative, readJson, runNode } from './tools.js';

const linked = JSON.parse(reactNative(['config'])).dependencies;
const nativePackages = Object.keys(readJson('package.json').dependencies).filter(name =>
  existsSync(`node_modules/${name}/android`)
);

const FIREBASE = ['@react-native-firebase/app', '@react-native-firebase/crashlytics'];
const LEFT_OUT = {
  android: [],
  ios: [
    ...(existsSync('ios/GoogleService-Info.plist') ? [] : FIREBASE),
    'react-native-vector-icons',
  ],
};

const expoModules = platform => {
  const command = ['node_modules/expo/bin/autolinking', 'resolve', '-p', platform, '--json'];
  return JSON.parse(runNode(command)).modules.map(module => module.packageName);
};

for (const platform of PLATFORMS) {
  const isLinked = name => Boolean(linked[name]?.platforms[platform]);

  test(`every native dependency autolinks on ${platform}`, () => {
    const byExpo = expoModules(platform).filter(name => name !== 'expo');
    const unlinked = nativePackages.filter(name => !isLinked(name) && !byExpo.includes(name));
    assert.deepEqual(unlinked, LEFT_OUT[platform]);
  });

  test(`codegen writes every linked library's ${platform} bindings`, () => {
    const folder = `${OUT}/codegen-${platform}`;
    const script = 'node_modules/react-native/scripts/generate-codegen-artifacts.js';
    // Unless forced, it writes React Native's own bindings into node_modules.
    runNode([script, '-p', '.', '-t', platform, '-o', folder, '--forceOutputPath']);

    const written = filesUnder(folder, '.h').join();
    const specs = nativePackages
      .filter(isLinked)
      .map(name => readJson(`node_modules/${name}/package.json`).codegenConfig)
      .filter(config => config && !config.includesGeneratedCode);
    assert.notEqual(specs.length, 0);
    assert.deepEqual(
      specs.filter(({ name }) => !written.includes(name)),
      []
    );
  });
}

test('notifee is not autolinked into a release', () => {
  const { android, ios } = linked['@notifee/react-native'].platforms;
  assert.equal(android, null);
  assert.deepEqual(ios.configurations, ['Debug']);
});
