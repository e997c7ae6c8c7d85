import { parse as parseProject } from '@bacons/xcode/json';
import { APPLICATION_ID } from '@boothwalk/config';
import { spawnSync } from 'node:child_process';
import path from 'node:path';
import { parse as parsePlist } from 'plist';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { FONT_NAMES } from '../../shared/constants/theme.constants';
import { name as appName } from '../app.json';
import {
  findAttributes,
  hasFile,
  readText,
  readXml,
  resolvePath,
} from './projectFiles';

const TARGET_DIRECTORY = 'ios/Boothwalk';
const ASSET_DIRECTORY = `${TARGET_DIRECTORY}/Images.xcassets`;
const FONT_FILE_NAMES = Object.values(FONT_NAMES).map(name => `${name}.ttf`);

const info = parsePlist(readText(TARGET_DIRECTORY, 'Info.plist'));
const privacy = parsePlist(readText(TARGET_DIRECTORY, 'PrivacyInfo.xcprivacy'));
const sceneDelegate = readText(TARGET_DIRECTORY, 'SceneDelegate.swift');
const { objects } = parseProject(
  readText('ios/Boothwalk.xcodeproj/project.pbxproj'),
);

function findObjects(isa) {
  return Object.values(objects).filter(object => object.isa === isa);
}

function listPhaseFileNames(isa) {
  const [phase] = findObjects(isa);
  return phase.files.map(id =>
    path.basename(objects[objects[id].fileRef].path),
  );
}

function getReleaseConfiguration(ownerIsa) {
  const [owner] = findObjects(ownerIsa);
  return objects[owner.buildConfigurationList].buildConfigurations
    .map(id => objects[id])
    .find(configuration => configuration.name === 'Release');
}

describe('Info.plist', () => {
  test('has purpose strings for exactly location and Photos', () => {
    const keys = Object.keys(info).filter(
      key => key.endsWith('UsageDescription') && info[key] !== '',
    );
    expect(keys).toEqual([
      'NSLocationAlwaysAndWhenInUseUsageDescription',
      'NSLocationAlwaysUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  test('has no background mode', () => {
    expect(info).not.toHaveProperty('UIBackgroundModes');
  });

  test('allows plain HTTP only on the local network', () => {
    expect(info.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: true,
    });
  });

  test('registers the custom scheme', () => {
    expect(info.CFBundleURLTypes).toMatchObject([
      { CFBundleURLSchemes: ['boothwalk'] },
    ]);
  });

  test('lists every font', () => {
    expect(info.UIAppFonts).toEqual(FONT_FILE_NAMES);
  });

  test('adopts the scene life cycle', () => {
    expect(info.UIApplicationSceneManifest.UISceneConfigurations).toMatchObject(
      {
        UIWindowSceneSessionRoleApplication: [
          { UISceneDelegateClassName: '$(PRODUCT_MODULE_NAME).SceneDelegate' },
        ],
      },
    );
  });
});

describe('scene delegate', () => {
  test('starts the component that index.js registers', () => {
    expect(sceneDelegate).toContain(`withModuleName: "${appName}"`);
  });

  test.each([
    ['a custom-scheme link at launch', 'connectionOptions.urlContexts'],
    ['a universal link at launch', 'connectionOptions.userActivities'],
    ['a custom-scheme link while running', 'openURLContexts'],
    ['a universal link while running', 'continue userActivity'],
  ])('reads %s', (_description, source) => {
    expect(sceneDelegate).toContain(source);
  });
});

describe('privacy manifest', () => {
  test('declares no collection and no tracking', () => {
    expect(privacy).toMatchObject({
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyTracking: false,
    });
  });

  test('gives a reason for each required-reason API', () => {
    const reasons = privacy.NSPrivacyAccessedAPITypes.map(api => [
      api.NSPrivacyAccessedAPIType,
      api.NSPrivacyAccessedAPITypeReasons,
    ]);
    expect(Object.fromEntries(reasons)).toEqual({
      NSPrivacyAccessedAPICategoryDiskSpace: ['E174.1'],
      NSPrivacyAccessedAPICategoryFileTimestamp: ['C617.1'],
      NSPrivacyAccessedAPICategorySystemBootTime: ['35F9.1'],
      NSPrivacyAccessedAPICategoryUserDefaults: ['CA92.1'],
    });
  });
});

describe('images', () => {
  function listImagePaths(imageSet) {
    const { images } = JSON.parse(
      readText(ASSET_DIRECTORY, imageSet, 'Contents.json'),
    );
    return images.map(({ filename }) =>
      resolvePath(ASSET_DIRECTORY, imageSet, filename),
    );
  }

  test('the app icon is an opaque 1024 px PNG', async () => {
    const [iconPath] = listImagePaths('AppIcon.appiconset');
    expect(await sharp(iconPath).metadata()).toMatchObject({
      format: 'png',
      width: 1024,
      height: 1024,
      hasAlpha: false,
    });
  });

  test("the launch screen's image exists at both scales", () => {
    const storyboard = readXml(
      TARGET_DIRECTORY,
      `${info.UILaunchStoryboardName}.storyboard`,
    );
    const [{ image }] = findAttributes(storyboard, 'imageView');
    const imagePaths = listImagePaths(`${image}.imageset`);
    expect(imagePaths.filter(imagePath => hasFile(imagePath))).toHaveLength(2);
  });
});

describe('Xcode project', () => {
  test('references only objects that it defines', () => {
    const ids = JSON.stringify(objects).match(/\b[0-9A-F]{24}\b/g);
    expect(ids.filter(id => !(id in objects))).toEqual([]);
  });

  test('references only files that exist, apart from Pods', () => {
    const filePaths = findObjects('PBXGroup')
      .filter(group => group.path !== 'Pods')
      .flatMap(group =>
        group.children
          .map(id => objects[id])
          .filter(
            child =>
              child.isa === 'PBXFileReference' &&
              child.sourceTree === '<group>',
          )
          .map(file => path.join('ios', group.path ?? '', file.path)),
      );
    expect(filePaths).not.toHaveLength(0);
    expect(filePaths.filter(filePath => !hasFile(filePath))).toEqual([]);
  });

  test('compiles both delegates', () => {
    expect(listPhaseFileNames('PBXSourcesBuildPhase')).toEqual([
      'AppDelegate.swift',
      'SceneDelegate.swift',
    ]);
  });

  test.each([
    ...FONT_FILE_NAMES,
    'Images.xcassets',
    'LaunchScreen.storyboard',
    'PrivacyInfo.xcprivacy',
  ])('copies %s into the app', fileName => {
    expect(listPhaseFileNames('PBXResourcesBuildPhase')).toContain(fileName);
  });

  test('uses the bundle id of apple-app-site-association', () => {
    const { buildSettings } = getReleaseConfiguration('PBXNativeTarget');
    expect(buildSettings.PRODUCT_BUNDLE_IDENTIFIER).toBe(APPLICATION_ID);
  });

  test('is entitled only to the associated domain', () => {
    const { buildSettings } = getReleaseConfiguration('PBXNativeTarget');
    expect(
      parsePlist(readText('ios', buildSettings.CODE_SIGN_ENTITLEMENTS)),
    ).toEqual({
      'com.apple.developer.associated-domains': ['applinks:$(APP_LINK_HOST)'],
    });
  });

  test('includes the settings that the Podfile generates', () => {
    const { baseConfigurationReference } =
      getReleaseConfiguration('PBXProject');
    expect(readText('ios', objects[baseConfigurationReference].path)).toContain(
      '#include? "Generated.xcconfig"',
    );
  });
});

describe('"Check store build" phase', () => {
  function runPhase(configurationName) {
    const [target] = findObjects('PBXNativeTarget');
    const { shellPath, shellScript } = target.buildPhases
      .map(id => objects[id])
      .find(phase => phase.name === 'Check store build');
    return spawnSync(shellPath, ['-c', shellScript], {
      encoding: 'utf8',
      env: {
        PATH: process.env.PATH,
        BOOTHWALK_CONTENT_URL: 'http://guide.example.org',
        APP_LINK_HOST: 'guide.example.org',
        CONFIGURATION: configurationName,
        PODFILE_DIR: resolvePath('ios'),
        SRCROOT: resolvePath('ios'),
        REACT_NATIVE_PATH: resolvePath('../../node_modules/react-native'),
      },
    });
  }

  test('fails a release build with an HTTP address', () => {
    expect(runPhase('Release')).toMatchObject({
      status: 1,
      stderr: expect.stringContaining(
        'error: content.url is http://guide.example.org',
      ),
    });
  });

  test('passes a debug build with an HTTP address', () => {
    expect(runPhase('Debug').status).toBe(0);
  });
});

test('every hoisted path in the Podfile exists', () => {
  const hoistedPaths = readText('ios/Podfile').match(/[./]+node_modules[^']+/g);
  expect(
    hoistedPaths.filter(hoistedPath => !hasFile('ios', hoistedPath)),
  ).toEqual([]);
});
