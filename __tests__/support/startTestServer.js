import {fork} from 'node:child_process';
import path from 'node:path';

const SCRIPT_PATH = path.join(
  __dirname,
  '../server/support/testServerProcess.mjs',
);

/**
 * Starts the real server with its own database, photo directory and SMTP
 * server. It runs in a child process, since Jest cannot load its ES modules.
 * Purchase tokens that start with "dev-" are active. Every method is async.
 */
export const startTestServer = async () => {
  const child = fork(SCRIPT_PATH, {execArgv: [], env: process.env});
  const pendingCalls = new Map();
  let nextCallId = 0;

  child.on('message', ({id, result, errorMessage}) => {
    const {resolve, reject} = pendingCalls.get(id);
    pendingCalls.delete(id);
    if (errorMessage === undefined) {
      resolve(result);
    } else {
      reject(new Error(errorMessage));
    }
  });

  const exited = new Promise(resolve => {
    child.once('exit', exitCode => {
      for (const {reject} of pendingCalls.values()) {
        reject(new Error(`The test server exited with code ${exitCode}`));
      }
      resolve();
    });
  });

  const callChild = (method, ...args) =>
    new Promise((resolve, reject) => {
      const id = nextCallId++;
      pendingCalls.set(id, {resolve, reject});
      child.send({id, method, args});
    });

  const stop = () => {
    if (child.connected) {
      child.disconnect();
    }
    return exited;
  };

  const url = await callChild('start').catch(async error => {
    await stop();
    throw error;
  });

  return {
    url,
    /** Resolves the code in the latest mail to `email`. */
    readCode: email => callChild('readCode', email),
    /** Lapses or renews a purchase, from the next request on. */
    setPurchase: (purchaseToken, {isActive}) =>
      callChild('setPurchase', purchaseToken, {isActive}),
    /** Resolves paths of the form `<userId>/<photoId>`. */
    listPhotoFiles: () => callChild('listPhotoFiles'),
    /** Resolves the array of rows. */
    query: (sql, values = []) => callChild('query', sql, values),
    stop,
  };
};
