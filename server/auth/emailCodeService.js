import {randomInt} from 'node:crypto';
import {SIGN_IN_CODE_LENGTH} from '@pawtally/records';
import {ApiError} from '../http/errors.js';
import {buildCodeMail} from './buildCodeMail.js';
import {hashText} from './hashText.js';
import {createRateLimiter} from './rateLimiter.js';

const LIFETIME_MINUTES = 10;
const MAX_ATTEMPTS = 5;

const generateCode = () =>
  String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(
    SIGN_IN_CODE_LENGTH,
    '0',
  );

const hashCode = ({purpose, email, code}) =>
  hashText(`${purpose}:${email}:${code}`);

const createInvalidCodeError = () =>
  new ApiError('INVALID_CODE', 'code is wrong, expired or already used');

/** One-time codes. `purpose` is 'signIn' or 'deleteAccount'. */
export const createEmailCodeService = ({database, mailer}) => {
  const emailLimiter = createRateLimiter({
    database,
    name: 'codes per email address',
    maxPerHour: 5,
  });
  const ipLimiter = createRateLimiter({
    database,
    name: 'codes per IP address',
    maxPerHour: 300,
  });

  const sendCode = async ({purpose, email, clientIp}) => {
    if (clientIp !== null) {
      await ipLimiter.consumeQuota(clientIp);
    }
    await emailLimiter.consumeQuota(email);
    const code = generateCode();
    // Sending comes first, so that an SMTP failure keeps the previous code valid.
    try {
      await mailer.sendMail({
        to: email,
        ...buildCodeMail({purpose, code, lifetimeMinutes: LIFETIME_MINUTES}),
      });
    } catch (cause) {
      await emailLimiter.refundQuota(email);
      throw new ApiError('MAIL_UNAVAILABLE', 'The mail was not sent', {cause});
    }
    await database.query(
      `INSERT INTO email_codes (email_hash, code_hash, expires_at)
       VALUES ($1, $2, now() + make_interval(mins => $3))
       ON CONFLICT (email_hash) DO UPDATE
       SET code_hash = $2, expires_at = excluded.expires_at, attempt_count = 0`,
      [hashText(email), hashCode({purpose, email, code}), LIFETIME_MINUTES],
    );
  };

  const consumeCode = async ({purpose, email, code}) => {
    const hashes = [hashText(email), hashCode({purpose, email, code})];
    const {rows} = await database.query(
      `UPDATE email_codes SET attempt_count = attempt_count + 1
       WHERE email_hash = $1 AND expires_at > now()
       RETURNING attempt_count AS "attemptCount", code_hash = $2 AS "isCorrect"`,
      hashes,
    );
    const {attemptCount, isCorrect} = rows[0] ?? {};
    if (attemptCount > MAX_ATTEMPTS) {
      throw new ApiError(
        'RATE_LIMITED',
        `The limit of ${MAX_ATTEMPTS} attempts per code is reached`,
      );
    }
    if (!isCorrect) {
      throw createInvalidCodeError();
    }
    // Of concurrent correct attempts, only one deletes the row.
    const {rowCount} = await database.query(
      'DELETE FROM email_codes WHERE email_hash = $1 AND code_hash = $2',
      hashes,
    );
    if (rowCount === 0) {
      throw createInvalidCodeError();
    }
  };

  return {sendCode, consumeCode};
};
