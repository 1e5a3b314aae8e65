// Gradle and Xcode run this in every release build.
import {existsSync, readFileSync} from 'node:fs';

// Not util.parseEnv: react-native-config keeps a trailing comment, and on iOS a
// trailing space, as part of the value.
const ASSIGNMENT_PATTERN = /^(?:export +)?API_URL *= *(["']?)(.*)\1$/gm;
const HTTPS_URL_PATTERN = /^https:\/\/[^\s"'#]+$/;

const readApiUrl = envFile => {
  const text = existsSync(envFile) ? readFileSync(envFile, 'utf8') : '';
  return [...text.matchAll(ASSIGNMENT_PATTERN)].at(-1)?.[2] ?? '';
};

const envFile = process.env.ENVFILE || '.env';
const apiUrl = readApiUrl(envFile);

if (!HTTPS_URL_PATTERN.test(apiUrl) || !URL.canParse(apiUrl)) {
  // Xcode lists a line that starts with "error:" among the build's issues.
  console.error(
    `error: API_URL in ${envFile} must be an https URL, received "${apiUrl}"`,
  );
  process.exit(1);
}
