import Fastify, {LogController} from 'fastify';
import {addAccountRoutes} from './accounts/accountRoutes.js';
import {createAccountService} from './accounts/accountService.js';
import {addSignInRoutes, addSignOutRoute} from './auth/authRoutes.js';
import {createEmailCodeService} from './auth/emailCodeService.js';
import {requireAuthentication} from './auth/requireAuthentication.js';
import {createSessionService} from './auth/sessionService.js';
import {addHouseholdRoutes} from './households/householdRoutes.js';
import {createHouseholdService} from './households/householdService.js';
import {addBodyParsers} from './http/bodyParsers.js';
import {ApiError, sendError} from './http/errors.js';
import {compileValidator} from './http/validation.js';
import {addDeleteAccountRoutes} from './pages/deleteAccountRoutes.js';
import {addLegalRoutes} from './pages/legalRoutes.js';
import {addPhotoRoutes} from './photos/photoRoutes.js';
import {createPhotoService} from './photos/photoService.js';
import {addSubscriptionRoutes} from './subscriptions/subscriptionRoutes.js';
import {createSubscriptionService} from './subscriptions/subscriptionService.js';
import {addSyncRoutes} from './sync/syncRoutes.js';
import {createSyncService} from './sync/syncService.js';

const DEFAULT_MAX_BODY_BYTES = 64 * 1024;
const REQUEST_TIMEOUT_MS = 120_000;

const createServices = ({
  database,
  mailer,
  storeVerifier,
  photoStore,
  logger,
}) => {
  const subscriptions = createSubscriptionService({
    database,
    storeVerifier,
    logger,
  });
  return {
    subscriptions,
    accounts: createAccountService({database, photoStore, logger}),
    emailCodes: createEmailCodeService({database, mailer}),
    households: createHouseholdService({database, subscriptions}),
    photos: createPhotoService({database, photoStore, subscriptions}),
    sessions: createSessionService({database}),
    sync: createSyncService({database}),
  };
};

export const buildApp = ({
  database,
  mailer,
  storeVerifier,
  photoStore,
  settings,
}) => {
  const app = Fastify({
    logger: {level: settings.logLevel},
    // Request logs would hold IP addresses and account ids.
    logController: new LogController({disableRequestLogging: true}),
    trustProxy: settings.trustedProxies,
    bodyLimit: DEFAULT_MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: sendError,
  });
  const services = createServices({
    database,
    mailer,
    storeVerifier,
    photoStore,
    logger: app.log,
  });

  addBodyParsers(app);
  app.setValidatorCompiler(compileValidator);
  app.setErrorHandler(sendError);
  app.setNotFoundHandler(async ({method, url}) => {
    throw new ApiError('ROUTE_NOT_FOUND', `No route matches ${method} ${url}`);
  });
  app.addHook('onRequest', async (request, reply) => {
    reply.header('Cache-Control', 'no-store');
    reply.header('X-Content-Type-Options', 'nosniff');
  });

  app.get('/health', async () => {
    await database.query('SELECT 1');
    return {status: 'ok'};
  });
  app.register(addSignInRoutes, services);
  app.register(addDeleteAccountRoutes, services);
  app.register(addLegalRoutes, {contactEmail: settings.contactEmail});

  app.register(async scope => {
    requireAuthentication(scope, services.sessions);
    scope.register(addSignOutRoute, services);
    scope.register(addAccountRoutes, services);
    scope.register(addSubscriptionRoutes, services);
    scope.register(addHouseholdRoutes, services);
    scope.register(addSyncRoutes, services);
    scope.register(addPhotoRoutes, services);
  });

  return app;
};
