import {readFileSync} from 'node:fs';
import path from 'node:path';
import plist from 'plist';
import {PNG} from 'pngjs';
import {version} from '../../package.json';
import {PROJECT_DIRECTORY, readProjectFile} from './project';

const infoPlist = plist.parse(readProjectFile('ios/Elakka/Info.plist'));

test.each([
  'NSBluetoothAlwaysUsageDescription',
  'NSCameraUsageDescription',
  'NSLocalNetworkUsageDescription',
  'NSPhotoLibraryUsageDescription',
])('gives a reason in %s', key => {
  expect(infoPlist[key]).toMatch(/^Elakka .+\.$/);
});

test.each([
  ['UIAppFonts', ['MaterialDesignIcons.ttf']],
  ['UIBackgroundModes', ['fetch']],
  ['BGTaskSchedulerPermittedIdentifiers', ['com.transistorsoft.fetch']],
  ['LSApplicationQueriesSchemes', ['tel', 'sms', 'whatsapp']],
])('sets %s to %j', (key, expectedValue) => {
  expect(infoPlist[key]).toEqual(expectedValue);
});

test('keeps App Transport Security on', () => {
  expect(infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
});

test('declares the scene delegate that the iOS 27 SDK requires', () => {
  expect(
    infoPlist.UIApplicationSceneManifest.UISceneConfigurations,
  ).toMatchObject({
    UIWindowSceneSessionRoleApplication: [
      {UISceneDelegateClassName: '$(PRODUCT_MODULE_NAME).SceneDelegate'},
    ],
  });
});

test.each(['AppDelegate.swift', 'SceneDelegate.swift'])(
  'lists %s as a source of the target',
  fileName => {
    expect(readProjectFile('ios/Elakka.xcodeproj/project.pbxproj')).toContain(
      `/* ${fileName} in Sources */,`,
    );
  },
);

test('registers background fetch during launch', () => {
  expect(readProjectFile('ios/Elakka/AppDelegate.swift')).toContain(
    'TSBackgroundFetch.sharedInstance().didFinishLaunching()',
  );
});

test('has the opaque 1024-pixel icon that the App Store requires', () => {
  const iconPath = path.join(
    PROJECT_DIRECTORY,
    'ios/Elakka/Images.xcassets/AppIcon.appiconset/AppIcon.png',
  );

  const {width, height, alpha} = PNG.sync.read(readFileSync(iconPath));

  expect({width, height, alpha}).toEqual({
    width: 1024,
    height: 1024,
    alpha: false,
  });
});

test('has the version of package.json', () => {
  expect(readProjectFile('ios/Elakka.xcodeproj/project.pbxproj')).toContain(
    `MARKETING_VERSION = ${version};`,
  );
});
