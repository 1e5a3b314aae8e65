import {mkdir} from 'node:fs/promises';
import {buildApp} from './app.js';
import {createMailer} from './auth/mailer.js';
import {createDatabase} from './database/database.js';
import {deleteExpiredRows} from './database/deleteExpiredRows.js';
import {runMigrations} from './database/runMigrations.js';
import {createPhotoStore} from './photos/photoStore.js';

const CLEANUP_INTERVAL_MS = 10 * 60_000;

/** Builds the app on a migrated database. `app.close()` releases everything. */
export const createServer = async ({settings, storeVerifier}) => {
  const database = createDatabase({
    databaseUrl: settings.databaseUrl,
    onConnectionError: ({code}) =>
      app.log.warn({code}, 'A database connection was lost'),
  });
  const app = buildApp({
    database,
    mailer: createMailer(settings),
    storeVerifier,
    photoStore: createPhotoStore(settings),
    settings,
  });
  await mkdir(settings.photoDirectory, {recursive: true});
  await runMigrations(settings.databaseUrl, app.log);

  const cleanupTimer = setInterval(() => {
    deleteExpiredRows(database).catch(({code}) =>
      app.log.warn({code}, 'Expired rows were not deleted'),
    );
  }, CLEANUP_INTERVAL_MS).unref();
  // A connection that is busy now would otherwise delay the stop by idling.
  app.addHook('preClose', async () => {
    app.server.keepAliveTimeout = 1;
  });
  app.addHook('onClose', async () => {
    clearInterval(cleanupTimer);
    await database.close();
  });
  return app;
};

/** Returns the server's URL. On a signal, requests in progress finish first. */
export const listenUntilSignal = (app, {host, port}) => {
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => app.close());
  }
  return app.listen({host, port});
};
