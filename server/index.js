import {createServer, listenUntilSignal} from './lifecycle.js';
import {readSettings} from './settings.js';
import {createStoreVerifier} from './subscriptions/stores/storeVerifier.js';

const startServer = async () => {
  const settings = readSettings(process.env);
  const storeVerifier = createStoreVerifier(process.env);
  const app = await createServer({settings, storeVerifier});
  await listenUntilSignal(app, settings);
};

startServer().catch(error => {
  // A refused connection to a host with several addresses has only a code.
  console.error(`The server did not start.\n${error.message || error.code}`);
  process.exit(1);
});
