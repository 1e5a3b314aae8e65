import formBody from '@fastify/formbody';
import {
  codeRequestSchema,
  codeVerificationSchema,
  parseEmail,
} from '../auth/authSchemas.js';
import {reportError} from '../http/errors.js';
import {getClientIp} from '../http/getClientIp.js';
import {
  buildCodePage,
  buildDeletedPage,
  buildEmailPage,
  buildNoAccountPage,
} from './deleteAccountPages.js';
import {sendPage} from './sendPage.js';

const DEFAULT_ERROR_MESSAGE = "That didn't work. Try again in a few minutes.";

const EMAIL_ERROR_MESSAGES = {
  INVALID_EMAIL: 'Enter a full address, like name@example.com.',
  RATE_LIMITED: "You've asked for too many codes. Try again in an hour.",
  MAIL_UNAVAILABLE:
    "We couldn't send the email. Check the address and try again.",
};

const CODE_ERROR_MESSAGES = {
  INVALID_CODE: 'That code is wrong or has expired. Check the latest email.',
  RATE_LIMITED: 'Too many tries. Get a new code.',
};

/** Returns an error handler that shows the form again, with the cause. */
const createFormErrorHandler =
  (buildPage, messages) => (error, request, reply) => {
    const {statusCode, code} = reportError(error, request);
    const email = request.body?.email;
    const page = buildPage({
      email: typeof email === 'string' ? email : '',
      errorMessage: messages[code] ?? DEFAULT_ERROR_MESSAGE,
    });
    sendPage(reply.code(statusCode), page);
  };

export const addDeleteAccountRoutes = async (app, {accounts, emailCodes}) => {
  const purpose = 'deleteAccount';
  app.register(formBody);

  app.get('/delete-account', (request, reply) =>
    sendPage(reply, buildEmailPage()),
  );

  app.post(
    '/delete-account',
    {
      schema: {body: codeRequestSchema},
      errorHandler: createFormErrorHandler(
        buildEmailPage,
        EMAIL_ERROR_MESSAGES,
      ),
    },
    async (request, reply) => {
      const email = parseEmail(request.body.email);
      const clientIp = getClientIp(request);
      await emailCodes.sendCode({purpose, email, clientIp});
      return sendPage(reply, buildCodePage({email}));
    },
  );

  app.post(
    '/delete-account/confirm',
    {
      schema: {body: codeVerificationSchema},
      errorHandler: createFormErrorHandler(buildCodePage, CODE_ERROR_MESSAGES),
    },
    async ({body}, reply) => {
      const email = parseEmail(body.email);
      await emailCodes.consumeCode({purpose, email, code: body.code});
      const hadAccount = await accounts.deleteAccountByEmail(email);
      return sendPage(
        reply,
        hadAccount ? buildDeletedPage() : buildNoAccountPage({email}),
      );
    },
  );
};
