// The child process of __tests__/support/startTestServer.js.
import {createTestApp} from './testApp.mjs';

let server = null;

const start = async () => {
  server = await createTestApp({LOG_LEVEL: 'error'});
  return server.app.listen({host: '127.0.0.1', port: 0});
};

process.on('message', async ({id, method, args}) => {
  try {
    const result = await (method === 'start'
      ? start()
      : server[method](...args));
    process.send({id, result});
  } catch (error) {
    process.send({id, errorMessage: error.message});
  }
});

// Also fires when the test process dies, so no database is left behind.
process.once('disconnect', async () => {
  server?.app.server.closeAllConnections();
  await server?.stop();
});
