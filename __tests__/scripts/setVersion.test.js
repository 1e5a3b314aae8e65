import {createTemporaryProject} from './temporaryProject';

const GRADLE_FILE = 'android/app/build.gradle';
const XCODE_FILE = 'ios/Pawtally.xcodeproj/project.pbxproj';

let project;

const setVersion = (...args) => project.runScript('setVersion.mjs', {args});

beforeEach(() => {
  project = createTemporaryProject();
  project.writeFile('package.json', '{"version": "1.0.0"}');
  project.writeFile(GRADLE_FILE, 'versionCode 9 versionName "1.0.0"');
  project.writeFile(
    XCODE_FILE,
    'CURRENT_PROJECT_VERSION = 9; MARKETING_VERSION = 1.0.0;'.repeat(2),
  );
});

afterEach(() => project.removeDirectory());

test('sets the version and the next build number in every file', () => {
  expect(setVersion('1.2.0').stdout).toBe('Version 1.2.0, build 10\n');

  expect(JSON.parse(project.readFile('package.json')).version).toBe('1.2.0');
  expect(project.readFile(GRADLE_FILE)).toBe(
    'versionCode 10 versionName "1.2.0"',
  );
  expect(project.readFile(XCODE_FILE)).toBe(
    'CURRENT_PROJECT_VERSION = 10; MARKETING_VERSION = 1.2.0;'.repeat(2),
  );
});

test('the current version gets a new build number', () => {
  expect(setVersion('1.0.0').stdout).toBe('Version 1.0.0, build 10\n');
});

test("the build number exceeds the higher of the two projects'", () => {
  project.writeFile(GRADLE_FILE, 'versionCode 4 versionName "1.0.0"');

  expect(setVersion('1.0.1').stdout).toBe('Version 1.0.1, build 10\n');
});

test.each(['', '1.2', '1.02.0', '1.2.0-beta.1'])(
  'refuses the version %j',
  version => {
    expect(setVersion(version)).toMatchObject({
      status: 1,
      stderr: `version must have the form 1.2.0, received "${version}"\n`,
    });
  },
);

test('changes no file when a project lacks a setting', () => {
  project.writeFile(XCODE_FILE, 'CURRENT_PROJECT_VERSION = 9;');

  expect(setVersion('1.2.0').stderr).toContain(`${XCODE_FILE} has no setting`);

  expect(project.readFile('package.json')).toBe('{"version": "1.0.0"}');
  expect(project.readFile(GRADLE_FILE)).toBe(
    'versionCode 9 versionName "1.0.0"',
  );
});
