import parseAddresses from 'nodemailer/lib/addressparser';
import * as v from 'valibot';
import {KEY_BYTES} from './photos/encryption.js';

const LOG_LEVELS = ['debug', 'info', 'warn', 'error', 'silent'];
const PORT_MESSAGE = 'must be an integer from 0 to 65535';

const decodeKey = text =>
  Buffer.from(text, /^[0-9a-f]+$/i.test(text) ? 'hex' : 'base64');

const parseAddress = mailbox => parseAddresses(mailbox)[0]?.address ?? '';

const environmentSchema = v.object(
  {
    DATABASE_URL: v.pipe(
      v.string(),
      v.regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
    ),
    SMTP_URL: v.pipe(
      v.string(),
      v.regex(/^smtps?:\/\//, 'must start with smtp:// or smtps://'),
    ),
    MAIL_FROM: v.pipe(
      v.string(),
      v.check(
        mailbox => parseAddress(mailbox).includes('@'),
        'must hold an address, as in "Pawtally <help@example.com>"',
      ),
    ),
    PHOTO_DIRECTORY: v.string(),
    PHOTO_MASTER_KEY: v.pipe(
      v.string(),
      v.transform(decodeKey),
      v.length(KEY_BYTES, `must be ${KEY_BYTES} bytes in hex or base64`),
    ),
    HOST: v.optional(v.string(), '127.0.0.1'),
    PORT: v.pipe(
      v.optional(v.string(), '3000'),
      v.digits(PORT_MESSAGE),
      v.transform(Number),
      v.maxValue(65535, PORT_MESSAGE),
    ),
    TRUSTED_PROXIES: v.optional(v.string(), 'loopback,uniquelocal'),
    LOG_LEVEL: v.optional(
      v.picklist(LOG_LEVELS, `must be one of ${LOG_LEVELS.join(', ')}`),
      'info',
    ),
  },
  'is required',
);

/** Throws an error that names every missing or invalid setting. */
export const readSettings = (environment, defaults = {}) => {
  const nonEmptyEntries = Object.entries(environment)
    .map(([name, value]) => [name, value.trim()])
    .filter(([, value]) => value !== '');
  const {success, issues, output} = v.safeParse(environmentSchema, {
    ...defaults,
    ...Object.fromEntries(nonEmptyEntries),
  });
  if (!success) {
    throw new Error(
      issues.map(issue => `${v.getDotPath(issue)} ${issue.message}`).join('\n'),
    );
  }
  return {
    databaseUrl: output.DATABASE_URL,
    smtpUrl: output.SMTP_URL,
    mailFrom: output.MAIL_FROM,
    contactEmail: parseAddress(output.MAIL_FROM),
    photoDirectory: output.PHOTO_DIRECTORY,
    photoMasterKey: output.PHOTO_MASTER_KEY,
    host: output.HOST,
    port: output.PORT,
    trustedProxies: output.TRUSTED_PROXIES,
    logLevel: output.LOG_LEVEL,
  };
};
