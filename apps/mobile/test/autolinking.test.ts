import { execFileSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import { expect, test } from 'vitest';
import sharedPackage from '../../shared/package.json';
import mobilePackage from '../package.json';
import { findAttributes, hasFile, readXml, resolvePath } from './projectFiles';

const MODULES_DIRECTORY = '../../node_modules';
const MANIFEST_PATH = 'src/main/AndroidManifest.xml';

const config = JSON.parse(
  execFileSync(
    process.execPath,
    [resolvePath(MODULES_DIRECTORY, 'react-native/cli.js'), 'config'],
    {
      cwd: resolvePath(),
      encoding: 'utf8',
    },
  ),
);

function isNativeModule(packageName) {
  return (
    packageName !== 'react-native' &&
    readdirSync(resolvePath(MODULES_DIRECTORY, packageName)).some(fileName =>
      fileName.endsWith('.podspec'),
    )
  );
}

function listPermissionNames(sourceDirectory) {
  return findAttributes(
    readXml(sourceDirectory, MANIFEST_PATH),
    'uses-permission',
  ).map(permission => permission['android:name']);
}

const nativeModuleNames = Object.keys({
  ...sharedPackage.dependencies,
  ...mobilePackage.dependencies,
}).filter(isNativeModule);

test('finds both native projects', () => {
  expect(config.project).toMatchObject({
    android: {
      packageName: 'org.boothwalk.app',
      mainActivity: '.MainActivity',
    },
    ios: { sourceDir: resolvePath('ios') },
  });
});

test.each(nativeModuleNames)('links %s on both platforms', packageName => {
  expect(config.dependencies[packageName]?.platforms).toMatchObject({
    android: { packageInstance: expect.any(String) },
    ios: { podspecPath: expect.any(String) },
  });
});

test("the app's manifest keeps or removes each permission that a linked module declares", () => {
  const libraryPermissionNames = Object.values(config.dependencies)
    .map(dependency => dependency.platforms.android.sourceDir)
    .filter(sourceDirectory => hasFile(sourceDirectory, MANIFEST_PATH))
    .flatMap(listPermissionNames);
  expect(libraryPermissionNames).not.toHaveLength(0);
  expect(listPermissionNames('android/app')).toEqual(
    expect.arrayContaining(libraryPermissionNames),
  );
});
