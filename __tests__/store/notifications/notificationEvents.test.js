import {createStore} from '../../../src/store/createStore';
import {selectEntries} from '../../../src/store/entries/entrySelectors';
import {handleNotificationEvent} from '../../../src/store/notifications/notificationEvents';
import {buildCat, buildVisit} from '../../support/buildRecords';
import {createPhone, startStore} from '../../support/phone';

const cat = buildCat();
const earlierPee = buildVisit({catId: cat.id, at: '2027-03-29T11:00:00Z'});

const createClosedPhone = () =>
  createPhone({
    now: '2027-03-30T12:00:00Z',
    cats: [cat],
    entries: [earlierPee],
  });

const pressLogPee = services =>
  createStore(services).dispatch(
    handleNotificationEvent({type: 'logPee', catId: cat.id}),
  );

test('"Log a pee" stores its visit with no screen mounted', async () => {
  const services = await createClosedPhone();

  await pressLogPee(services);

  expect(
    (await startStore(services)).select(selectEntries, cat.id),
  ).toMatchObject([
    earlierPee,
    {kind: 'pee', at: Date.parse('2027-03-30T12:00:00Z')},
  ]);
});

test('"Log a pee" schedules the next notification', async () => {
  const services = await createClosedPhone();

  await pressLogPee(services);

  expect(services.notifications.scheduled.get(cat.id)).toMatchObject({
    at: Date.parse('2027-03-31T12:00:00Z'),
    actionTitle: 'Log a pee',
  });
});

test.each(['setMany', 'getAllKeys'])(
  '"Log a pee" reports a failure of storage.%s',
  async method => {
    const services = await createClosedPhone();
    jest
      .spyOn(services.storage, method)
      .mockRejectedValue(new Error('I/O error'));

    await pressLogPee(services);

    expect([...services.notifications.scheduled.values()]).toContainEqual(
      expect.objectContaining({title: 'That pee could not be saved'}),
    );
  },
);
