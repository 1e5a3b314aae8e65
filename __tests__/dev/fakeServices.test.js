import {createFakeServices} from '../../dev/fakes/fakeServices';

const NOW = Date.parse('2027-03-30T08:00:00Z');

test('storage writes nothing when one value exceeds 1 MB as UTF-8', async () => {
  const {storage} = createFakeServices();

  await expect(
    storage.setMany({small: 'a', large: 'é'.repeat(500_001)}),
  ).rejects.toThrow('received 1000002');
  expect(await storage.getAllKeys()).toEqual([]);
});

test.each([
  ['Europe/London', '2027-03-28T00:59:00Z', 0],
  ['Europe/London', '2027-03-28T01:00:00Z', 60],
  ['America/St_Johns', '2027-01-01T00:00:00Z', -210],
])("the clock's offset in %s at %s is %i", (timeZone, time, expected) => {
  const {clock} = createFakeServices();

  clock.setTimeZone(timeZone);

  expect(clock.getUtcOffsetMinutes(Date.parse(time))).toBe(expected);
});

test('a notification for the present moment is refused', async () => {
  const {notifications} = createFakeServices({now: NOW});

  await expect(notifications.schedule({id: 'tabby', at: NOW})).rejects.toThrow(
    'must be after',
  );
});

test('a yearly purchase renews in 365 days', async () => {
  const {billing} = createFakeServices({now: NOW});

  await billing.purchase('yearly');

  expect(await billing.getEntitlement()).toMatchObject({
    tier: 'paid',
    plan: 'yearly',
    renewsAt: Date.parse('2028-03-29T08:00:00Z'),
  });
});

test('a billing error is not a lapse', async () => {
  const {billing} = createFakeServices();

  billing.setOutcome('error');

  await expect(billing.getEntitlement()).rejects.toMatchObject({
    code: 'STORE_UNAVAILABLE',
  });
});
