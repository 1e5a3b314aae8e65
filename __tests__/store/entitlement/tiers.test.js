import {renewalVerified} from '../../../src/store/entitlement/entitlementSlice';
import {
  selectFirstVisibleDay,
  selectIsPaid,
  selectRenewsAt,
  selectSoleWritableCat,
} from '../../../src/store/entitlement/tierSelectors';
import {deleteEntry} from '../../../src/store/entries/entryThunks';
import {buildCat, buildVisit, parseDay} from '../../support/buildRecords';
import {flushPromises, startPhone} from '../../support/phone';

const tabby = buildCat({name: 'Tabby'});
const miso = buildCat({name: 'Miso'});
const tabbyPee = buildVisit({catId: tabby.id, at: '2027-03-30T08:00:00Z'});
const misoPee = buildVisit({catId: miso.id, at: '2027-03-30T09:00:00Z'});

const startFreeWithTwoCats = () =>
  startPhone({tier: 'free', cats: [tabby, miso], entries: [tabbyPee, misoPee]});

test('the free tier shows today and the 29 days before', async () => {
  const phone = await startPhone({
    now: '2027-03-30T23:30:00-04:00',
    timeZone: 'America/New_York',
  });

  expect(phone.select(selectFirstVisibleDay)).toBe(parseDay('2027-03-01'));
});

test('a billing error keeps the cached paid tier', async () => {
  const phone = await startPhone({tier: 'paid'});

  phone.services.billing.setOutcome('error');

  expect((await phone.restart()).select(selectIsPaid)).toBe(true);
});

test('a lapse reported by the store ends the paid tier at once', async () => {
  const phone = await startPhone({tier: 'paid'});

  phone.services.billing.setEntitlement({tier: 'free'});
  await flushPromises();

  expect(phone.select(selectIsPaid)).toBe(false);
});

test('the renewal date from the server replaces the estimate from Google Play', async () => {
  const phone = await startPhone({now: '2027-03-30T12:00:00Z'});
  phone.services.billing.setEntitlement({tier: 'paid', platform: 'android'});
  await flushPromises();

  await phone.dispatch(renewalVerified(Date.parse('2027-04-12T00:00:00Z')));

  expect(phone.select(selectRenewsAt)).toBe(Date.parse('2027-04-12T00:00:00Z'));
});

test('on the free tier the most recently logged cat is writable', async () => {
  const phone = await startFreeWithTwoCats();

  expect(phone.select(selectSoleWritableCat).name).toBe('Miso');
});

test('the writable cat stays writable when its latest entry is deleted', async () => {
  const phone = await startFreeWithTwoCats();

  await phone.dispatch(deleteEntry(misoPee.id));

  expect(phone.select(selectSoleWritableCat).name).toBe('Miso');
});

test('a read-only cat keeps its notification, without the action', async () => {
  const {services} = await startFreeWithTwoCats();

  expect(services.notifications.scheduled.get(tabby.id)).toMatchObject({
    at: Date.parse('2027-03-31T08:00:00Z'),
    actionTitle: null,
  });
});
