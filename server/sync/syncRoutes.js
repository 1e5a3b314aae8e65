import {parseSyncBody} from './parseSyncBody.js';
import {createTaskQueue} from './taskQueue.js';

const MAX_BODY_BYTES = 2 * 1024 * 1024;
const BULK_UPLOAD_BYTES = 64 * 1024;

export const addSyncRoutes = async (app, {subscriptions, sync}) => {
  // Bulk uploads run one at a time, and wait as unparsed bytes. Many at once
  // would take every database connection and multiply the heap.
  const enqueueBulkUpload = createTaskQueue();
  app.removeContentTypeParser('application/json');
  app.addContentTypeParser(
    'application/json',
    {parseAs: 'buffer'},
    async (request, body) => body,
  );

  app.post('/sync', {bodyLimit: MAX_BODY_BYTES}, async (request, reply) => {
    const {caller, body} = request;
    // Outside the queue, since the store can take seconds to answer.
    const isPaid = await subscriptions.isInPaidHousehold(caller);
    const runSync = () =>
      sync.syncRecords({...caller, isPaid}, parseSyncBody(body));
    const json =
      body?.length > BULK_UPLOAD_BYTES
        ? await enqueueBulkUpload(runSync)
        : await runSync();
    return reply.type('application/json; charset=utf-8').send(json);
  });
};
