import {idSchema} from '@pawtally/records';
import * as v from 'valibot';
import {createObjectSchema} from '../http/validation.js';

const MAX_BODY_BYTES = 2 * 1024 * 1024;

// Records are validated one by one later, so that one blocks no others.
const recordsSchema = v.nullish(
  v.custom(Array.isArray, 'must be an array'),
  [],
);

// Ignoring an unknown key would acknowledge records that were never stored.
const changesSchema = v.strictObject(
  {cats: recordsSchema, visits: recordsSchema, weights: recordsSchema},
  'is invalid: changes must be an object with only cats, visits and weights',
);

const syncSchema = createObjectSchema({
  householdId: v.nullish(idSchema, null),
  cursor: v.pipe(
    v.number('must be an integer'),
    v.safeInteger('must be an integer'),
    v.minValue(0, 'must not be negative'),
  ),
  changes: v.nullish(changesSchema, {}),
});

export const addSyncRoutes = async (app, {sync}) => {
  app.post(
    '/sync',
    {bodyLimit: MAX_BODY_BYTES, schema: {body: syncSchema}},
    async ({caller, body}, reply) => {
      const json = await sync.syncRecords(caller, body);
      return reply.type('application/json; charset=utf-8').send(json);
    },
  );
};
