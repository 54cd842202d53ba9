import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { test } from 'node:test';

import { XMLParser } from 'fast-xml-parser';

import { androidFonts, filesUnder, readJson, readText } from './tools.js';

const SOURCES = 'android/app/src';
const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  isArray: (_name, _path, _isLeaf, isAttribute) => !isAttribute,
});
const readXml = path => parser.parse(readText(path), true);
const nameOf = element => element['android:name'];
const permissionsIn = path => readXml(path).manifest[0]['uses-permission'] ?? [];

const MANIFEST = `${SOURCES}/main/AndroidManifest.xml`;
const [application] = readXml(MANIFEST).manifest[0].application;

const resourcesIn = path => {
  const [, kind, name] = path.match(/res\/([a-z]+)[^/]*\/(\w+)\.xml$/) ?? [];
  const { resources } = readXml(path);
  if (kind !== 'values') return [`@${kind}/${name}`];
  return Object.entries(resources[0]).flatMap(([tag, all]) =>
    all.map(one => `@${tag}/${one.name}`)
  );
};

test("Android's XML parses, and every resource that it names exists", () => {
  const files = filesUnder(SOURCES, '.xml');
  const defined = files.flatMap(resourcesIn);
  // AppCompat brings the abc_ ones.
  const named = files.flatMap(path => readText(path).match(/@[a-z]+\/(?!abc_)\w+/g) ?? []);
  assert.deepEqual(
    named.filter(name => !defined.includes(name)),
    []
  );
});

test('every class and font that the Android project names exists', () => {
  const classes = ['main', 'debug'].flatMap(set =>
    [...readText(`${SOURCES}/${set}/AndroidManifest.xml`).matchAll(/name="\.(\w+)"/g)].map(
      ([, name]) => `${SOURCES}/${set}/java/com/kushal/app/${name}.kt`
    )
  );
  const files = [...classes, ...androidFonts().map(font => font.file)];
  assert.deepEqual(
    files.filter(file => !existsSync(file)),
    []
  );
});

test('the manifest keeps or removes every permission that a library asks for', () => {
  const decided = permissionsIn(MANIFEST).map(nameOf);
  const asked = Object.keys(readJson('package.json').dependencies)
    .map(name => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter(existsSync)
    .flatMap(permissionsIn)
    .map(nameOf);
  assert.ok(asked.includes('android.permission.WRITE_EXTERNAL_STORAGE'));
  assert.deepEqual(
    asked.filter(name => !decided.includes(name)),
    []
  );
});

test('an Android release has no backups, no clear text and no debug key', () => {
  assert.equal(application['android:allowBackup'], 'false');
  assert.equal(application['android:dataExtractionRules'], '@xml/data_extraction_rules');
  assert.equal(application['android:usesCleartextTraffic'], 'false');
  assert.doesNotMatch(readText('android/app/build.gradle'), /signingConfigs\.debug/);
});

test('the activity starts the registered component and opens kushal:// links', () => {
  const links = application.activity[0]['intent-filter'].flatMap(filter => filter.data ?? []);
  const activity = readText(`${SOURCES}/main/java/com/kushal/app/MainActivity.kt`);
  assert.deepEqual(links, [{ 'android:scheme': 'kushal' }]);
  assert.ok(activity.includes(`getMainComponentName(): String = "${readJson('app.json').name}"`));
});
