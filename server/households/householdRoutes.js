import {idSchema, normalizeInviteCode} from '@pawtally/records';
import * as v from 'valibot';
import {createObjectSchema, typedTextSchema} from '../http/validation.js';

const joinSchema = createObjectSchema({
  inviteCode: v.pipe(typedTextSchema, v.transform(normalizeInviteCode)),
});

const memberSchema = createObjectSchema({
  householdId: idSchema,
  userId: idSchema,
});

export const addHouseholdRoutes = async (app, {households}) => {
  app.post('/households', async ({caller}, reply) => {
    const household = await households.createHousehold(caller.userId);
    return reply.code(201).send(household);
  });

  app.get('/households/current', ({caller}) => households.getHousehold(caller));

  app.post('/households/join', {schema: {body: joinSchema}}, ({caller, body}) =>
    households.joinHousehold(caller.userId, body.inviteCode),
  );

  app.delete(
    '/households/:householdId/members/:userId',
    {schema: {params: memberSchema}},
    async ({caller, params}, reply) => {
      await households.removeMember(caller, params);
      return reply.code(204).send();
    },
  );
};
