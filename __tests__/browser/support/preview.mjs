import {randomUUID} from 'node:crypto';
import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {
  DEFAULT_DATABASE_URL,
  createDatabaseIfMissing,
  replaceDatabaseName,
  runSql,
} from '../../../dev/server/postgres.js';
import {launchChromium, openPhonePage} from './chromium.mjs';
import {startDevProcess} from './devProcess.mjs';

/**
 * Starts the preview and Chromium, with a database and a photo directory of
 * their own. `pageErrors` collects the uncaught errors of every phone.
 */
export const startPreview = async () => {
  const cleanups = [];
  const stop = async () => {
    while (cleanups.length > 0) {
      await cleanups.pop()();
    }
  };

  try {
    const browser = await launchChromium();
    cleanups.push(() => browser.close());

    const postgresUrl = process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL;
    const databaseName = `pawtally_test_${randomUUID().slice(0, 8)}`;
    const databaseUrl = replaceDatabaseName(postgresUrl, databaseName);
    await createDatabaseIfMissing(databaseUrl);
    cleanups.push(() =>
      runSql(
        replaceDatabaseName(postgresUrl, 'postgres'),
        `DROP DATABASE ${databaseName} WITH (FORCE)`,
      ),
    );

    const photoDirectory = await mkdtemp(path.join(tmpdir(), 'pawtally-'));
    cleanups.push(() => rm(photoDirectory, {recursive: true}));

    const devProcess = await startDevProcess({
      DATABASE_URL: databaseUrl,
      PHOTO_DIRECTORY: photoDirectory,
      SMTP_URL: undefined,
    });
    cleanups.push(devProcess.stop);
    const [, url] = await devProcess.waitForOutput(/Preview: (\S+)\n/);
    await devProcess.waitForOutput(/Server listening/);

    const {serverUrl} = devProcess;
    const pageErrors = [];
    const onError = error => pageErrors.push(error);
    return {
      url,
      serverUrl,
      pageErrors,
      stop,
      openPhone: options => openPhonePage(browser, url, {...options, onError}),
      /** Resolves the sign-in code in the latest mail to `email`. */
      readCode: async email => {
        const mails = await (await fetch(`${serverUrl}/dev/mail`)).json();
        return mails.find(({to}) => to === email).text.match(/\d{6}/)[0];
      },
    };
  } catch (error) {
    await stop();
    throw error;
  }
};
