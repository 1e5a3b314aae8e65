import {getClientIp} from '../http/getClientIp.js';
import {createObjectSchema, stringSchema} from '../http/validation.js';
import {
  codeRequestSchema,
  codeVerificationSchema,
  parseEmail,
} from './authSchemas.js';

export const addSignInRoutes = async (app, {emailCodes, sessions}) => {
  app.post(
    '/auth/request-code',
    {schema: {body: codeRequestSchema}},
    async (request, reply) => {
      await emailCodes.sendCode({
        purpose: 'signIn',
        email: parseEmail(request.body.email),
        clientIp: getClientIp(request),
      });
      return reply.code(204).send();
    },
  );

  app.post(
    '/auth/verify',
    {schema: {body: codeVerificationSchema}},
    async ({body}) => {
      const email = parseEmail(body.email);
      await emailCodes.consumeCode({purpose: 'signIn', email, code: body.code});
      return sessions.createSession(email);
    },
  );

  app.post(
    '/auth/refresh',
    {schema: {body: createObjectSchema({refreshToken: stringSchema})}},
    ({body}) => sessions.refreshSession(body.refreshToken),
  );
};

export const addSignOutRoute = async (app, {sessions}) => {
  app.post('/auth/sign-out', async ({caller}, reply) => {
    await sessions.deleteSession(caller.sessionId);
    return reply.code(204).send();
  });
};
