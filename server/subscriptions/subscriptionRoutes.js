import * as v from 'valibot';
import {createObjectSchema, stringSchema} from '../http/validation.js';

const purchaseSchema = createObjectSchema({
  platform: v.picklist(['ios', 'android'], 'must be ios or android'),
  purchaseToken: v.pipe(
    stringSchema,
    v.regex(/^[ -~]+$/, 'must be printable ASCII and not empty'),
  ),
});

export const addSubscriptionRoutes = async (app, {subscriptions}) => {
  app.put('/subscription', {schema: {body: purchaseSchema}}, ({caller, body}) =>
    subscriptions.registerPurchase(caller.userId, body),
  );
};
