import appJson from '../../app.json';
import packageJson from '../../package.json';
import {listMatches} from './projectFiles';

const GRADLE_FILE = 'android/app/build.gradle';
const XCODE_FILE = 'ios/Pawtally.xcodeproj/project.pbxproj';

test.each([
  [GRADLE_FILE, /applicationId "(.+)"/g],
  [XCODE_FILE, /PRODUCT_BUNDLE_IDENTIFIER = "?([\w.]+)/g],
  ['fastlane/Appfile', /'(.+)'/g],
])('%s has the application id com.pawtally', (file, pattern) => {
  expect(listMatches(file, pattern)).toEqual(['com.pawtally']);
});

test.each([
  [GRADLE_FILE, /versionName "(.+)"/g],
  [XCODE_FILE, /MARKETING_VERSION = (.+);/g],
])('%s has the version of package.json', (file, pattern) => {
  expect(listMatches(file, pattern)).toEqual([packageJson.version]);
});

test('both projects have the same build number', () => {
  const [versionCode] = listMatches(GRADLE_FILE, /versionCode (\d+)/g);

  expect(listMatches(XCODE_FILE, /CURRENT_PROJECT_VERSION = (\d+)/g)).toEqual([
    versionCode,
  ]);
});

test.each([
  [
    'android/app/src/main/java/com/pawtally/MainActivity.kt',
    /getMainComponentName.+"(.+)"/g,
  ],
  ['ios/Pawtally/AppDelegate.swift', /withModuleName: "(.+)"/g],
])('%s starts the component that app.json names', (file, pattern) => {
  expect(listMatches(file, pattern)).toEqual([appJson.name]);
});
