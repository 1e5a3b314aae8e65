import pg from 'pg';
import {CONNECTION_TIMEOUT_MS} from '../../server/database/database.js';

export const DEFAULT_DATABASE_URL =
  'postgres://postgres:postgres@127.0.0.1:5432/pawtally';

const UNKNOWN_DATABASE_SQLSTATE = '3D000';

export const replaceDatabaseName = (databaseUrl, name) => {
  const url = new URL(databaseUrl);
  url.pathname = `/${name}`;
  return url.href;
};

/** Runs `sql` on a connection of its own, and returns the rows. */
export const runSql = async (databaseUrl, sql, values) => {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect();
    return (await client.query(sql, values)).rows;
  } finally {
    await client.end();
  }
};

const createDatabase = databaseUrl => {
  const name = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
  return runSql(
    replaceDatabaseName(databaseUrl, 'postgres'),
    `CREATE DATABASE ${pg.escapeIdentifier(name)}`,
  );
};

export const createDatabaseIfMissing = async databaseUrl => {
  try {
    await runSql(databaseUrl, 'SELECT 1');
  } catch (error) {
    if (error.code !== UNKNOWN_DATABASE_SQLSTATE) {
      throw new Error(
        `Cannot connect to PostgreSQL: ${error.message || error.code}.\n` +
          'Start it, or set DATABASE_URL=postgres://user:password@host:5432/pawtally',
      );
    }
    await createDatabase(databaseUrl);
  }
};
