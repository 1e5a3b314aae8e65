import {Socket} from 'node:net';
import pg from 'pg';
import {ApiError} from '../http/errors.js';

export const CONNECTION_TIMEOUT_MS = 5000;
const SOCKET_TIMEOUT_MS = 60_000;
const IDLE_TRANSACTION_TIMEOUT_MS = 30_000;

// SQLSTATEs not caused by the statement: a refused or lost connection, a
// read-only standby, a deadlock, exhausted resources, or a shutdown.
const UNAVAILABLE_SQLSTATE = /^(08|25006|28|3D|40|53|55|57)/;

const createUnavailableError = cause =>
  new ApiError('DATABASE_UNAVAILABLE', 'The database is unavailable', {cause});

// Closes a half-open connection. pg's query_timeout would detect one too, but
// it keeps every result in memory until the next full garbage collection.
const createSocket = () => {
  const socket = new Socket();
  return socket.setTimeout(SOCKET_TIMEOUT_MS, () => socket.destroy());
};

const statementNames = new Map();

// pg prepares a named statement once per connection.
const getStatementName = text => {
  if (!statementNames.has(text)) {
    statementNames.set(text, `statement_${statementNames.size}`);
  }
  return statementNames.get(text);
};

const runQuery = async (client, text, values) => {
  try {
    return await client.query({name: getStatementName(text), text, values});
  } catch (error) {
    const isStatementError =
      error instanceof pg.DatabaseError &&
      !UNAVAILABLE_SQLSTATE.test(error.code);
    throw isStatementError ? error : createUnavailableError(error);
  }
};

export const createDatabase = ({databaseUrl, onConnectionError}) => {
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    stream: createSocket,
    // Releases the row locks of a server process that froze or lost its network.
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
    types,
  });
  pool.on('error', onConnectionError);
  // The pool covers only idle clients, and an unhandled 'error' ends the process.
  pool.on('connect', client => client.on('error', onConnectionError));

  /** Commits if `runQueries(transaction)` resolves, and rolls back otherwise. */
  const runTransaction = async runQueries => {
    const client = await pool.connect().catch(error => {
      throw createUnavailableError(error);
    });
    const query = (text, values) => runQuery(client, text, values);
    let rollbackError;
    try {
      await query('BEGIN');
      const result = await runQueries({query});
      await query('COMMIT');
      return result;
    } catch (error) {
      await query('ROLLBACK').catch(cause => {
        rollbackError = cause;
      });
      throw error;
    } finally {
      client.release(rollbackError);
    }
  };

  return {
    query: (text, values) => runQuery(pool, text, values),
    runTransaction,
    close: () => pool.end(),
  };
};
