import assert from 'node:assert/strict';
import {test} from 'node:test';
import {readSettings} from '../../../server/settings.js';

const REQUIRED_VARIABLES = {
  DATABASE_URL: 'postgres://127.0.0.1/pawtally',
  SMTP_URL: 'smtp://127.0.0.1',
  MAIL_FROM: 'Pawtally <help@example.com>',
  PHOTO_DIRECTORY: 'photos',
  PHOTO_MASTER_KEY: 'ab'.repeat(32),
};

for (const name of Object.keys(REQUIRED_VARIABLES)) {
  test(`a blank ${name} is named as missing`, () => {
    assert.throws(() => readSettings({...REQUIRED_VARIABLES, [name]: ' '}), {
      message: `${name} is required`,
    });
  });
}

for (const [name, value, expectedMessage] of [
  ['PORT', 'http', 'PORT must be an integer from 0 to 65535'],
  [
    'PHOTO_MASTER_KEY',
    'secret',
    'PHOTO_MASTER_KEY must be 32 bytes in hex or base64',
  ],
  [
    'SMTP_URL',
    'smtp.example.com',
    'SMTP_URL must start with smtp:// or smtps://',
  ],
]) {
  test(`${name}=${value} is refused with the cause`, () => {
    assert.throws(() => readSettings({...REQUIRED_VARIABLES, [name]: value}), {
      message: expectedMessage,
    });
  });
}

for (const encoding of ['hex', 'base64']) {
  test(`PHOTO_MASTER_KEY is read in ${encoding}, with a trailing newline`, () => {
    const key = Buffer.alloc(32, 0xab);

    const settings = readSettings({
      ...REQUIRED_VARIABLES,
      PHOTO_MASTER_KEY: `${key.toString(encoding)}\n`,
    });

    assert.deepEqual(settings.photoMasterKey, key);
  });
}
