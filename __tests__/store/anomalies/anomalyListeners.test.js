import {selectStrainingAlerts} from '../../../src/store/anomalies/alertSelectors';
import {saveCats} from '../../../src/store/cats/catThunks';
import {refreshEntitlement} from '../../../src/store/entitlement/entitlementThunks';
import {eraseStorage} from '../../../src/store/storage/writeThunks';
import {
  BLOOD,
  buildTabbyVisit,
  startAlertPhone,
  tabby,
} from './startAlertPhone';

const bloodVisit = buildTabbyVisit('2027-03-30T08:00:00Z', BLOOD);

const changeTier = (phone, tier) => {
  phone.services.billing.setEntitlement({tier});
  return phone.dispatch(refreshEntitlement());
};

const spyOnWrittenKeys = phone => {
  const setMany = jest.spyOn(phone.services.storage, 'setMany');
  return () => setMany.mock.calls.flatMap(([values]) => Object.keys(values));
};

test('the free tier stores no anomaly', async () => {
  const phone = await startAlertPhone({tier: 'free', entries: [bloodVisit]});

  expect(phone.getAnomalies()).toEqual([]);
});

test('an upgrade runs detection', async () => {
  const phone = await startAlertPhone({tier: 'free', entries: [bloodVisit]});

  await changeTier(phone, 'paid');

  expect(phone.getBannerTypes()).toEqual(['blood']);
});

test('a lapse hides the banner and keeps the anomaly', async () => {
  const phone = await startAlertPhone({entries: [bloodVisit]});

  await changeTier(phone, 'free');

  expect(phone.getBannerTypes()).toEqual([]);
  expect(phone.getAnomalies()).toHaveLength(1);
});

test('an archived cat gets no anomaly until it is restored', async () => {
  const phone = await startAlertPhone({
    cats: [{...tabby, archived: true}],
    entries: [bloodVisit],
  });
  expect(phone.getAnomalies()).toEqual([]);

  await phone.dispatch(
    saveCats([{...tabby, updatedAt: Date.parse('2027-03-30T12:00:00Z')}]),
  );

  expect(phone.getBannerTypes()).toEqual(['blood']);
});

test('the unknown cat’s entries raise no alert', async () => {
  const phone = await startAlertPhone();

  await phone.logEntry({catId: null, kind: 'attempt', conditions: ['blood']});

  expect(phone.getBannerTypes()).toEqual([]);
  expect(phone.select(selectStrainingAlerts)).toEqual([]);
});

test('the unknown cat’s pee does not end a cat’s no_pee', async () => {
  const phone = await startAlertPhone({
    entries: [buildTabbyVisit('2027-03-29T08:00:00Z')],
  });

  await phone.logEntry({catId: null, kind: 'pee'});
  await phone.resumeAt('2027-03-30T12:10:00Z');

  expect(phone.getBannerTypes()).toEqual(['no_pee']);
});

test('straining is not stored', async () => {
  const phone = await startAlertPhone();

  await phone.logEntry({kind: 'attempt'});

  expect(phone.select(selectStrainingAlerts)).toHaveLength(1);
  expect(phone.getAnomalies()).toEqual([]);
});

test('runs that find the same episodes write nothing', async () => {
  const phone = await startAlertPhone({
    entries: [bloodVisit, buildTabbyVisit('2027-03-29T08:00:00Z')],
  });
  const getWrittenKeys = spyOnWrittenKeys(phone);

  await phone.resumeAt('2027-03-30T18:00:00Z');
  await phone.resumeAt('2027-03-31T06:00:00Z');

  expect(getWrittenKeys()).toEqual([]);
});

test.each([
  ['a new', '2027-03-30T18:00:00Z'],
  ['a backdated', '2027-03-20T18:00:00Z'],
])(
  '%s entry during an episode does not rewrite the anomalies',
  async (title, time) => {
    const phone = await startAlertPhone({entries: [bloodVisit]});
    await phone.resumeAt('2027-03-30T18:00:00Z');
    const getWrittenKeys = spyOnWrittenKeys(phone);

    await phone.logEntry({...BLOOD, at: Date.parse(time)});

    expect(getWrittenKeys()).toEqual([`entries/${tabby.id}/2027-03`]);
  },
);

test('erasing the phone’s data erases the anomalies', async () => {
  const phone = await startAlertPhone({entries: [bloodVisit]});

  await phone.dispatch(eraseStorage());

  expect(phone.getAnomalies()).toEqual([]);
});
