// Usage: npm run set-version 1.2.0
import {execSync} from 'node:child_process';
import {readFileSync, writeFileSync} from 'node:fs';

const GRADLE_FILE = 'android/app/build.gradle';
const XCODE_FILE = 'ios/Pawtally.xcodeproj/project.pbxproj';

// The App Store accepts no prerelease suffix.
const VERSION_PATTERN = /^(0|[1-9]\d*)(\.(0|[1-9]\d*)){2}$/;

const VERSION_SETTING = /(?<=versionName "|MARKETING_VERSION = )[\d.]+/g;
const BUILD_SETTING = /(?<=versionCode |CURRENT_PROJECT_VERSION = )\d+/g;

const exitWithError = message => {
  console.error(message);
  process.exit(1);
};

const readProject = file => {
  const text = readFileSync(file, 'utf8');
  for (const setting of [VERSION_SETTING, BUILD_SETTING]) {
    if (!text.match(setting)) {
      exitWithError(`${file} has no setting that matches ${setting}`);
    }
  }
  return {file, text, buildNumbers: text.match(BUILD_SETTING).map(Number)};
};

const version = process.argv.slice(2).join(' ');
if (!VERSION_PATTERN.test(version)) {
  exitWithError(`version must have the form 1.2.0, received "${version}"`);
}

const projects = [GRADLE_FILE, XCODE_FILE].map(readProject);
// Both stores refuse an upload whose build number they have seen.
const buildNumber =
  Math.max(...projects.flatMap(project => project.buildNumbers)) + 1;

execSync(`npm version ${version} --no-git-tag-version --allow-same-version`);
for (const {file, text} of projects) {
  writeFileSync(
    file,
    text.replace(VERSION_SETTING, version).replace(BUILD_SETTING, buildNumber),
  );
}
console.log(`Version ${version}, build ${buildNumber}`);
