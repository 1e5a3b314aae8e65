import {fileURLToPath} from 'node:url';
import {runner} from 'node-pg-migrate';
import {CONNECTION_TIMEOUT_MS} from './database.js';

export const runMigrations = (databaseUrl, logger) =>
  runner({
    databaseUrl: {
      connectionString: databaseUrl,
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    },
    dir: fileURLToPath(new URL('../migrations', import.meta.url)),
    direction: 'up',
    migrationsTable: 'migrations',
    advisoryLockMode: 'wait',
    log: message => logger.debug(message),
  });
