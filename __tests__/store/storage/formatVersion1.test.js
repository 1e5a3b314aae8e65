import {
  selectEmail,
  selectIsOwner,
} from '../../../src/store/account/accountSlice';
import {selectCatAnomalies} from '../../../src/store/anomalies/anomaliesSlice';
import {selectAllCats} from '../../../src/store/cats/catsSlice';
import {selectIsPaid} from '../../../src/store/entitlement/tierSelectors';
import {
  selectEntries,
  selectPartition,
} from '../../../src/store/entries/entrySelectors';
import {selectPhoto} from '../../../src/store/photos/photosSlice';
import {selectLastBackupAt} from '../../../src/store/settings/settingsSlice';
import {selectWaitingChangeCount} from '../../../src/store/sync/syncQueue';
import storedRows from '../../fixtures/storage-v1.json';
import {createPhone, startStore} from '../../support/phone';

let phone;
let catId;

beforeEach(async () => {
  const services = await createPhone({now: '2027-03-30T13:00:00Z'});
  services.billing.setOutcome('error');
  await services.storage.setMany(storedRows);
  phone = await startStore(services);
  catId = phone.select(selectAllCats)[0].id;
});

describe('a version 1 store opens with', () => {
  test('its cats', () => {
    expect(phone.select(selectAllCats)).toMatchObject([
      {
        name: 'Žofka',
        birthYear: 2011,
        archived: false,
        householdId: expect.any(String),
      },
      {name: 'Мурка', birthYear: null, archived: true, householdId: null},
    ]);
  });

  test('its visits and weights', () => {
    expect(phone.select(selectEntries, catId)).toMatchObject([
      {
        kind: 'symptom',
        at: Date.parse('2026-12-31T23:30:00-05:00'),
        utcOffsetMinutes: -300,
        note: 'On the rug 🐈',
      },
      {grams: 4200},
      {kind: 'pee', volume: 'low', color: 'red', conditions: ['blood']},
    ]);
  });

  test('its entry of an unknown cat', () => {
    expect(phone.select(selectEntries, null)).toMatchObject([
      {kind: 'attempt'},
    ]);
  });

  test('its tombstone', () => {
    const entries = phone.select(selectPartition, `${catId}/2027-03`);

    expect(entries.filter(entry => entry.deleted)).toHaveLength(1);
  });

  test('its photo', () => {
    const {photoId} = phone.select(selectEntries, catId)[2];

    expect(phone.select(selectPhoto, photoId)).toMatchObject({
      localPath: `photos/${photoId}.jpg`,
      uploadState: 'backed_up',
    });
  });

  test('the date of its alert', () => {
    expect(phone.select(selectCatAnomalies, catId)).toMatchObject([
      {type: 'blood', detectedAt: Date.parse('2027-03-30T12:00:00.001Z')},
    ]);
  });

  test.each([
    ['account', selectEmail, 'owner@example.com'],
    ['household', selectIsOwner, true],
    ['cached tier', selectIsPaid, true],
    ['sync queue', selectWaitingChangeCount, 1],
    ['backup date', selectLastBackupAt, Date.parse('2027-03-30T12:00:00Z')],
  ])('its %s', (description, selector, expected) => {
    expect(phone.select(selector)).toBe(expected);
  });
});
