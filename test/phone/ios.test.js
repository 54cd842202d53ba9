import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { basename, dirname, join } from 'node:path';
import { test } from 'node:test';

import { XMLValidator } from 'fast-xml-parser';
import plist from 'plist';
import xcode from 'xcode';

import { androidFonts, filesUnder, readJson, readText } from './tools.js';

const info = plist.parse(readText('ios/Kushal/Info.plist'));
const { objects } = xcode.project('ios/Kushal.xcodeproj/project.pbxproj').parseSync().hash.project;

const objectsOf = kind => Object.values(objects[kind]).filter(object => object.isa);
const pathOf = reference => join('ios', reference.path.replaceAll('"', ''));

test('the plists and the scheme are well formed', () => {
  const scheme = 'Kushal.xcodeproj/xcshareddata/xcschemes/Kushal.xcscheme';
  for (const file of ['Kushal/Info.plist', 'Kushal/PrivacyInfo.xcprivacy', scheme]) {
    assert.equal(XMLValidator.validate(readText(`ios/${file}`)), true, file);
  }
});

test('every object, file and image that the Xcode project names exists', () => {
  const ids = Object.values(objects).flatMap(Object.keys);
  const namedIds = JSON.stringify(objects).match(/\b[0-9A-F]{24}\b/g);
  assert.deepEqual(
    namedIds.filter(id => !ids.includes(id)),
    []
  );

  const files = objectsOf('PBXFileReference')
    .filter(({ sourceTree, path }) => sourceTree === '"<group>"' && !path.includes('Pods-Kushal'))
    .map(pathOf);
  const images = filesUnder('ios/Kushal/Images.xcassets', 'Contents.json').flatMap(set =>
    (readJson(set).images ?? []).map(image => join(dirname(set), image.filename))
  );
  assert.deepEqual(
    [...files, ...images].filter(file => !existsSync(file)),
    []
  );
});

test('iOS bundles and registers the same fonts as Android', () => {
  const fonts = androidFonts().map(font => font.file);
  const bundled = objectsOf('PBXResourcesBuildPhase')[0]
    .files.map(({ value }) => objects.PBXFileReference[objects.PBXBuildFile[value].fileRef])
    .filter(reference => reference?.path.includes('.ttf'));
  assert.deepEqual(bundled.map(pathOf), fonts);
  assert.deepEqual(
    info.UIAppFonts,
    fonts.map(font => basename(font))
  );
});

test('each iOS permission is explained, in English and in Hindi', () => {
  const explained = Object.keys(info).filter(key => key.endsWith('UsageDescription') && info[key]);
  const inHindi = readText('ios/Kushal/hi.lproj/InfoPlist.strings').match(/\w+(?=" = ".+";)/g);
  assert.deepEqual(inHindi, explained);
  for (const use of ['Camera', 'FaceID', 'LocationWhenInUse', 'Microphone', 'PhotoLibrary']) {
    assert.ok(explained.includes(`NS${use}UsageDescription`), use);
  }
});

test('iOS starts the registered component, opens kushal:// links and insists on https', () => {
  const delegate = readText('ios/Kushal/AppDelegate.swift');
  assert.ok(delegate.includes(`ModuleName = "${readJson('app.json').name}"`));
  assert.deepEqual(info.CFBundleURLTypes[0].CFBundleURLSchemes, ['kushal']);
  assert.equal(info.NSAppTransportSecurity.NSAllowsArbitraryLoads, false);
});

test("the iOS version is package.json's", () => {
  const versions = objectsOf('XCBuildConfiguration').flatMap(
    ({ buildSettings }) => buildSettings.MARKETING_VERSION ?? []
  );
  assert.deepEqual([...new Set(versions)], [readJson('package.json').version]);
});
