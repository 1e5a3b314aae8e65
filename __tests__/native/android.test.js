import {basename, dirname, parse} from 'node:path';
import {theme} from '../../src/styles/theme';
import {listFiles, listMatches, readText, readXml} from './projectFiles';

const MAIN_DIRECTORY = 'android/app/src/main';
const GRADLE_FILE = 'android/app/build.gradle';

const {manifest} = readXml(`${MAIN_DIRECTORY}/AndroidManifest.xml`);
const xmlFiles = listFiles(MAIN_DIRECTORY, /\.xml$/);

const listPermissions = mergeRule =>
  manifest['uses-permission']
    .filter(permission => (permission['tools:node'] ?? 'merge') === mergeRule)
    .map(permission => permission['android:name'].split('.').at(-1));

const listResourceIds = file => {
  const [resourceType] = basename(dirname(file)).split('-');
  if (resourceType !== 'values') {
    return [`${resourceType}/${parse(file).name}`];
  }
  return Object.entries(readXml(file).resources).flatMap(([type, elements]) =>
    [elements].flat().map(element => `${type}/${element.name}`),
  );
};

const resourceIds = listFiles(`${MAIN_DIRECTORY}/res`, /\.(xml|png)$/).flatMap(
  listResourceIds,
);

test.each(xmlFiles)('%s is well-formed', file => {
  expect(() => readXml(file)).not.toThrow();
});

test('the manifest requests only the permissions that the app uses', () => {
  expect(listPermissions('merge')).toEqual([
    'ACCESS_NETWORK_STATE',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'VIBRATE',
    'WAKE_LOCK',
    'BILLING',
  ]);
});

test.each([
  'SCHEDULE_EXACT_ALARM',
  'FOREGROUND_SERVICE',
  'WRITE_EXTERNAL_STORAGE',
])("the manifest removes the libraries' %s", permission => {
  expect(listPermissions('remove')).toContain(permission);
});

test('cloud backup is off', () => {
  expect(manifest.application['android:allowBackup']).toBe('false');
});

test('a device transfer excludes the token file', () => {
  const resourceId = manifest.application['android:dataExtractionRules'];
  const rules = readXml(`${MAIN_DIRECTORY}/res/${resourceId.slice(1)}.xml`);

  expect(rules['data-extraction-rules']['device-transfer']).toEqual({
    exclude: {domain: 'sharedpref', path: '.'},
  });
});

test("cleartext traffic follows React Native's debug-only placeholder", () => {
  expect(manifest.application['android:usesCleartextTraffic']).toBe(
    '${usesCleartextTraffic}',
  );
});

test.each([
  'AndroidManifest.xml',
  'res/values/styles.xml',
  'res/mipmap-anydpi-v26/ic_launcher.xml',
])('every resource that %s references exists', file => {
  const references = listMatches(`${MAIN_DIRECTORY}/${file}`, /@(\w+\/\w+)/g);

  expect(references).not.toHaveLength(0);
  expect(resourceIds).toEqual(expect.arrayContaining(references));
});

test('the notification icon exists', () => {
  expect(resourceIds).toContain('drawable/ic_notification');
});

test("the native colors are the theme's", () => {
  const {resources} = readXml(`${MAIN_DIRECTORY}/res/values/colors.xml`);

  expect(resources.color).toEqual([
    {name: 'page', '#text': theme.colors.page},
    {name: 'accent', '#text': theme.colors.accent},
  ]);
});

test('the fonts are packaged as the assets fonts/<file>', () => {
  const [assetDirectory] = listMatches(
    GRADLE_FILE,
    /assets\.srcDir\(new File\(repositoryDirectory, "(.+)"/g,
  );

  expect(
    listFiles(`${assetDirectory}/fonts`, /\.ttf$/).map(
      file => parse(file).name,
    ),
  ).toEqual(
    ['NotoSans-Bold', 'NotoSans-Regular', ...Object.values(theme.fonts)].sort(),
  );
});

test.each(listFiles(MAIN_DIRECTORY, /\.kt$/))(
  "%s is in its package's source directory",
  file => {
    const [packageName] = listMatches(file, /^package (.+)$/gm);

    expect(dirname(file)).toBe(
      `${MAIN_DIRECTORY}/java/${packageName.replaceAll('.', '/')}`,
    );
  },
);

test('a release build is signed with the release key', () => {
  expect(readText(GRADLE_FILE)).toMatch(
    /release \{\s+signingConfig signingConfigs\.release/,
  );
});

test('a release build checks API_URL', () => {
  expect(readText(GRADLE_FILE)).toMatch(
    /"preReleaseBuild".+\s+dependsOn\(checkApiUrl/,
  );
});
