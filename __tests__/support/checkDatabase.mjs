// Runs before the tests, so that a missing PostgreSQL is reported once.
import {
  createDatabaseIfMissing,
  DEFAULT_DATABASE_URL,
  replaceDatabaseName,
} from '../../dev/server/postgres.js';

const {DATABASE_URL = DEFAULT_DATABASE_URL} = process.env;

try {
  await createDatabaseIfMissing(replaceDatabaseName(DATABASE_URL, 'postgres'));
} catch (error) {
  console.error(error.message);
  process.exit(1);
}
