import {createStore} from '../../../src/store/createStore';
import {handleNotificationEvent} from '../../../src/store/notifications/notificationEvents';
import {buildCat, buildVisit} from '../../support/buildRecords';
import {createDeferred, createPhone, flushPromises} from '../../support/phone';

const cat = buildCat();

test('the report of an unsaved pee outlasts the load of older months', async () => {
  const services = await createPhone({
    cats: [cat],
    entries: ['2026-06-01T08:00:00Z', '2027-03-29T11:00:00Z'].map(at =>
      buildVisit({catId: cat.id, at}),
    ),
  });
  const {storage, notifications} = services;
  const {getMany} = storage;
  const historyRead = createDeferred();
  jest.spyOn(storage, 'setMany').mockRejectedValue(new Error('disk full'));
  jest.spyOn(storage, 'getMany').mockImplementation(async keys => {
    if (keys.includes(`entries/${cat.id}/2026-06`)) {
      await historyRead.promise;
    }
    return getMany(keys);
  });
  await createStore(services).dispatch(
    handleNotificationEvent({type: 'logPee', catId: cat.id}),
  );
  expect(notifications.scheduled.has('unsavedPee')).toBe(true);

  historyRead.resolve();
  await flushPromises();

  expect([...notifications.scheduled.keys()]).toContain('unsavedPee');
});
