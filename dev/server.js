import {fileURLToPath} from 'node:url';
import cors from '@fastify/cors';
import {createServer, listenUntilSignal} from '../server/lifecycle.js';
import {readSettings} from '../server/settings.js';
import {fakeStoreVerifier} from './server/fakeStoreVerifier.js';
import {
  createDatabaseIfMissing,
  DEFAULT_DATABASE_URL,
} from './server/postgres.js';
import {startSmtpServer} from './server/smtpServer.js';

const MAX_MAIL_COUNT = 200;
const LOOPBACK_ORIGIN = /^http:\/\/(127\.0\.0\.1|localhost|\[::1\])(:\d+)?$/;

const DEFAULT_SETTINGS = {
  DATABASE_URL: DEFAULT_DATABASE_URL,
  MAIL_FROM: 'Pawtally <help@pawtally.example>',
  PHOTO_DIRECTORY: fileURLToPath(new URL('.data/photos', import.meta.url)),
  PHOTO_MASTER_KEY: '0'.repeat(64),
  LOG_LEVEL: 'warn',
};

let mails = [];

const receiveMail = mail => {
  mails = [mail, ...mails].slice(0, MAX_MAIL_COUNT);
  console.log(`\nMail to ${mail.to}: ${mail.subject}\n${mail.text}`);
};

const startServer = async () => {
  const smtpServer = process.env.SMTP_URL
    ? null
    : await startSmtpServer(receiveMail);
  const settings = readSettings(process.env, {
    ...DEFAULT_SETTINGS,
    SMTP_URL: smtpServer?.url,
  });
  await createDatabaseIfMissing(settings.databaseUrl);

  const app = await createServer({settings, storeVerifier: fakeStoreVerifier});
  app.register(cors, {
    origin: LOOPBACK_ORIGIN,
    methods: ['GET', 'POST', 'PUT', 'DELETE'],
  });
  app.get('/dev/mail', async () => mails);
  app.addHook('onClose', async () => smtpServer?.stop());

  console.log(`Server listening at ${await listenUntilSignal(app, settings)}`);
};

startServer().catch(error => {
  console.error(error.message);
  process.exit(1);
});
