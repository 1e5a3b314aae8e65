import {X509Certificate, createPrivateKey} from 'node:crypto';
import {readFileSync, readdirSync} from 'node:fs';
import {join} from 'node:path';

const parseAppleId = text => {
  if (!/^\d+$/.test(text)) {
    throw new Error(`expected a number, received "${text}"`);
  }
  return Number(text);
};

const validatePrivateKey = (pem, expectedType) => {
  const {asymmetricKeyType} = createPrivateKey(pem);
  if (asymmetricKeyType !== expectedType) {
    throw new Error(
      `expected a key of type ${expectedType}, received ${asymmetricKeyType}`,
    );
  }
  return pem;
};

const readSigningKey = path =>
  validatePrivateKey(readFileSync(path, 'utf8'), 'ec');

const readRootCertificates = directory => {
  const certificates = readdirSync(directory)
    .filter(fileName => fileName.endsWith('.cer'))
    .map(fileName => readFileSync(join(directory, fileName)))
    .map(content => new X509Certificate(content).raw);
  if (certificates.length === 0) {
    throw new Error(`${directory} contains no .cer file`);
  }
  return certificates;
};

const readServiceAccount = path => {
  const content = readFileSync(path, 'utf8');
  let keyFile;
  try {
    keyFile = JSON.parse(content);
  } catch {
    // The SyntaxError can quote the private key.
    throw new Error(`${path} is not JSON`);
  }
  if (!keyFile.client_email || !keyFile.private_key) {
    throw new Error(`${path} must contain client_email and private_key`);
  }
  return {
    email: keyFile.client_email,
    key: validatePrivateKey(keyFile.private_key, 'rsa'),
  };
};

const readSetting = (environment, {name, parse = String}) => {
  try {
    return parse(environment[name].trim());
  } catch (error) {
    // A file system error's message quotes the path, which can be a key that
    // was set in place of its path.
    throw new Error(`${name} is invalid: ${error.code ?? error.message}`);
  }
};

/** Returns null when none of the store's variables is set. */
const readStoreSettings = (environment, storeName, definitions) => {
  const names = Object.values(definitions).map(({name}) => name);
  const missingNames = names.filter(name => !environment[name]?.trim());
  if (missingNames.length === names.length) {
    return null;
  }
  if (missingNames.length > 0) {
    throw new Error(
      `${storeName} settings are incomplete: missing ${missingNames.join(', ')}`,
    );
  }
  return Object.fromEntries(
    Object.entries(definitions).map(([key, definition]) => [
      key,
      readSetting(environment, definition),
    ]),
  );
};

export const readAppStoreSettings = environment =>
  readStoreSettings(environment, 'App Store', {
    bundleId: {name: 'APP_STORE_BUNDLE_ID'},
    appAppleId: {name: 'APP_STORE_APPLE_ID', parse: parseAppleId},
    issuerId: {name: 'APP_STORE_ISSUER_ID'},
    keyId: {name: 'APP_STORE_KEY_ID'},
    signingKey: {name: 'APP_STORE_PRIVATE_KEY_PATH', parse: readSigningKey},
    rootCertificates: {
      name: 'APP_STORE_ROOT_CERTIFICATE_DIRECTORY',
      parse: readRootCertificates,
    },
  });

export const readGooglePlaySettings = environment =>
  readStoreSettings(environment, 'Google Play', {
    packageName: {name: 'GOOGLE_PLAY_PACKAGE_NAME'},
    serviceAccount: {
      name: 'GOOGLE_PLAY_SERVICE_ACCOUNT_PATH',
      parse: readServiceAccount,
    },
  });
