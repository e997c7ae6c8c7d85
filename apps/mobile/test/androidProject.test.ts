import { APPLICATION_ID } from '@boothwalk/config';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { expect, test } from 'vitest';
import { name as appName } from '../app.json';
import {
  findAttributes,
  findElements,
  hasFile,
  readText,
  readXml,
  resolvePath,
} from './projectFiles';

const MAIN_DIRECTORY = 'android/app/src/main';
const RESOURCE_DIRECTORY = `${MAIN_DIRECTORY}/res`;
const SOURCE_DIRECTORY = `${MAIN_DIRECTORY}/java/${APPLICATION_ID.replaceAll('.', '/')}`;

const manifest = readXml(MAIN_DIRECTORY, 'AndroidManifest.xml');
const [application] = findAttributes(manifest, 'application');
const [activity] = findAttributes(manifest, 'activity');
const appGradle = readText('android/app/build.gradle');
const mainActivity = readText(SOURCE_DIRECTORY, 'MainActivity.kt');
const resourcePaths = readdirSync(resolvePath(RESOURCE_DIRECTORY), {
  recursive: true,
}).filter(path.extname);
const resourceDocuments = resourcePaths
  .filter(resourcePath => resourcePath.endsWith('.xml'))
  .map(resourcePath => readXml(RESOURCE_DIRECTORY, resourcePath));

function listDefinedResources() {
  const fileResources = resourcePaths.map(resourcePath => {
    const { dir, name } = path.parse(resourcePath);
    return `@${dir.split('-')[0]}/${name}`;
  });
  const valueResources = resourceDocuments.flatMap(document =>
    ['color', 'string', 'style'].flatMap(type =>
      findAttributes(document, type).map(({ name }) => `@${type}/${name}`),
    ),
  );
  return [...fileResources, ...valueResources];
}

test('requests exactly location, network and vibration', () => {
  const names = findAttributes(manifest, 'uses-permission')
    .filter(permission => permission['tools:node'] !== 'remove')
    .map(permission => permission['android:name']);
  expect(names).toEqual([
    'android.permission.ACCESS_COARSE_LOCATION',
    'android.permission.ACCESS_FINE_LOCATION',
    'android.permission.INTERNET',
    'android.permission.VIBRATE',
  ]);
});

test('disables backup', () => {
  expect(application).toMatchObject({
    'android:allowBackup': 'false',
    'android:dataExtractionRules': '@xml/data_extraction_rules',
  });
});

test.each(['cloud-backup', 'device-transfer'])(
  'excludes all data from %s',
  sectionName => {
    const rules = readXml(RESOURCE_DIRECTORY, 'xml/data_extraction_rules.xml');
    const [section] = findElements(rules, sectionName);
    expect(findAttributes(section, 'exclude')).toEqual(
      ['root', 'file', 'database', 'sharedpref', 'external'].map(domain => ({
        domain,
        path: '.',
      })),
    );
  },
);

test('opens the custom scheme and the content host', () => {
  expect(findAttributes(manifest, 'data')).toEqual([
    { 'android:scheme': 'boothwalk' },
    { 'android:scheme': 'https', 'android:host': '${appLinkHost}' },
  ]);
});

test('verifies only the HTTPS links', () => {
  const schemes = findElements(manifest, 'intent-filter')
    .filter(filter => filter.getAttribute('android:autoVerify') === 'true')
    .flatMap(filter => findAttributes(filter, 'data'))
    .map(data => data['android:scheme']);
  expect(schemes).toEqual(['https']);
});

test('delivers a link to the running activity', () => {
  expect(activity['android:launchMode']).toBe('singleTask');
});

test('defines every referenced resource', () => {
  const references = [manifest, ...resourceDocuments]
    .join('')
    .match(/@\w+\/[\w.]+/g);
  expect(listDefinedResources()).toEqual(expect.arrayContaining(references));
});

test('has an adaptive icon with a themed layer', () => {
  const icon = readXml(RESOURCE_DIRECTORY, 'mipmap-anydpi-v26/ic_launcher.xml');
  const layerNames = findElements(icon.documentElement, '*').map(
    layer => layer.tagName,
  );
  expect(application['android:icon']).toBe('@mipmap/ic_launcher');
  expect(layerNames).toEqual(['background', 'foreground', 'monochrome']);
});

test.each(['installSplashScreen()', 'RNScreensFragmentFactory()'])(
  'calls %s before super.onCreate',
  call => {
    expect(mainActivity.split('super.onCreate')[0]).toContain(call);
  },
);

test('starts the component that index.js registers', () => {
  expect(mainActivity).toContain(
    `getMainComponentName(): String = "${appName}"`,
  );
});

test('uses the application id of assetlinks.json', () => {
  expect(appGradle).toContain(`applicationId = "${APPLICATION_ID}"`);
});

test('signs a release only with the release key', () => {
  expect(appGradle.match(/signingConfigs\.\w+/g)).toEqual([
    'signingConfigs.release',
  ]);
});

test('packages the fonts as assets/fonts', () => {
  const [, assetDirectory] = appGradle.match(
    /assets\.srcDir\(file\("(.+)"\)\)/,
  );
  expect(resolvePath('android/app', assetDirectory, 'fonts')).toBe(
    resolvePath('assets/fonts'),
  );
});

test.each(['android/settings.gradle', 'android/app/build.gradle'])(
  'every hoisted path in %s exists',
  gradlePath => {
    const missingPaths = readText(gradlePath)
      .match(/[./]+node_modules[^"]+/g)
      .map(hoistedPath => hoistedPath.replace('%OS-BIN%', 'linux64-bin'))
      .filter(hoistedPath => !hasFile(path.dirname(gradlePath), hoistedPath));
    expect(missingPaths).toEqual([]);
  },
);

test('every script that Gradle runs exists', () => {
  const scriptPaths = appGradle.match(/scripts\/[\w.]+/g);
  expect(scriptPaths.filter(scriptPath => hasFile(scriptPath))).toEqual([
    'scripts/printNativeSettings.ts',
    'scripts/checkStoreBuild.ts',
  ]);
});
