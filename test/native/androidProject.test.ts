import {XMLParser} from 'fast-xml-parser';
import {version} from '../../package.json';
import {readProjectFile} from './project';

const xmlParser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
});
const {manifest} = readXml('AndroidManifest.xml');
const buildScript = readProjectFile('android/app/build.gradle');

function readXml(relativePath) {
  return xmlParser.parse(
    readProjectFile(`android/app/src/main/${relativePath}`),
    true,
  );
}

function findPermission(shortName) {
  return manifest['uses-permission'].find(
    ({name}) => name === `android.permission.${shortName}`,
  );
}

test.each(['INTERNET', 'CAMERA', 'POST_NOTIFICATIONS', 'BLUETOOTH_CONNECT'])(
  'declares %s for every Android version',
  shortName => {
    expect(findPermission(shortName)).toEqual({name: expect.any(String)});
  },
);

test('scans for Bluetooth devices without using location', () => {
  expect(findPermission('BLUETOOTH_SCAN').usesPermissionFlags).toBe(
    'neverForLocation',
  );
});

test.each([
  'BLUETOOTH',
  'BLUETOOTH_ADMIN',
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
])('declares %s only up to Android 11', shortName => {
  expect(findPermission(shortName).maxSdkVersion).toBe('30');
});

test('removes the storage permission that a library declares', () => {
  expect(findPermission('WRITE_EXTERNAL_STORAGE').node).toBe('remove');
});

test.each(['camera', 'bluetooth_le'])(
  'installs on a device without %s',
  feature => {
    expect(manifest['uses-feature']).toContainEqual({
      name: `android.hardware.${feature}`,
      required: 'false',
    });
  },
);

test('can query the dialer, SMS and WhatsApp', () => {
  expect(manifest.queries.intent.map(intent => intent.data.scheme)).toEqual([
    'tel',
    'sms',
    'whatsapp',
  ]);
});

test('keeps app data out of cloud backups', () => {
  expect(manifest.application.allowBackup).toBe('false');
});

test('keeps app data out of a transfer to a new device', () => {
  const resourceName = manifest.application.dataExtractionRules.slice(1);
  const rules = readXml(`res/${resourceName}.xml`)['data-extraction-rules'];

  expect(rules['device-transfer'].exclude.map(rule => rule.domain)).toEqual([
    'root',
    'file',
    'database',
    'sharedpref',
  ]);
});

test('has the icon that the notification adapter names', () => {
  expect(readXml('res/drawable/ic_notification.xml')).toHaveProperty('vector');
});

test('does not sign a release with the debug key', () => {
  const [, releaseBuildType] = /buildTypes \{.*?release \{(.*?)\}/s.exec(
    buildScript,
  );

  expect(releaseBuildType).not.toContain('signingConfigs.debug');
});

test('has the version of package.json', () => {
  expect(buildScript).toContain(`versionName "${version}"`);
});
