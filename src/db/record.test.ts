import fc from 'fast-check';
import * as v from '@badrap/valita';
import { storage } from '../../test/unit/storage';
import { storedRecord } from './record';
import { openRecords } from './records';

const counter = () => storedRecord('count', 1, v.number());

test.each(['{"cut', '"seven"', ''])(
  'a damaged value (%p) is kept aside before it is replaced',
  async text => {
    await storage.setItem('count.v1', text);
    const record = counter();
    expect(await record.read()).toEqual({ found: 'damage' });
    await record.write(1);
    await record.write(2);
    expect(await storage.getItem('count.v1.damaged')).toBe(text);
    expect(await record.read()).toEqual({ found: 'whole', value: 2 });
  },
);

test('a good value that could not be read once is not lost to the next write', async () => {
  await storage.setItem('count.v1', '7');
  jest.spyOn(storage, 'getItem').mockRejectedValueOnce(new Error('Busy'));
  const record = counter();
  await record.read();
  await record.write(1);
  expect(await storage.getItem('count.v1.damaged')).toBe('7');
});

test('a record of a newer version is never touched', async () => {
  await storage.setItem('count.v2', '{"newer":true}');
  await counter().write(1);
  await counter().erase();
  expect(await storage.getItem('count.v2')).toBe('{"newer":true}');
});

test('no stored text makes a read fail, or pass for a record', () =>
  fc.assert(
    fc.asyncProperty(fc.oneof(fc.string(), fc.json()), async text => {
      fc.pre(text !== 'true');
      for (const [name, record] of Object.entries(openRecords())) {
        await storage.setItem(`${name}.v1`, text);
        expect(await record.read()).toEqual({ found: 'damage' });
      }
    }),
  ));

// What families have stored. These texts never change: a new format gets new ones beside them.
test.each([
  [
    'settings',
    '{"defaultDurationMin":30,"soundsOn":false,"usageSharingOn":false,"enabledMiniApps":["photos","music"],"onboardingDone":true}',
  ],
  [
    'session',
    '{"id":"a","startedAt":1,"durationSec":60,"remainingMs":1500.5,"state":"paused","lockActiveAtStart":true}',
  ],
  ['handedOver', 'true'],
  ['gate', '{"failCount":3,"lockedUntil":1800000000000}'],
  [
    'entitlement',
    '{"isPro":true,"kind":"subscription","expiresAt":2,"lastVerifiedAt":1}',
  ],
  [
    'usage',
    '{"installId":"i","events":[{"name":"mini_app_opened","props":{"miniApp":"music"},"id":"e","createdAt":"2027-01-01T00:00:00.000Z","sent":false}]}',
  ],
] as const)('format version 1 of %s opens whole', async (name, text) => {
  await storage.setItem(`${name}.v1`, text);
  expect(await openRecords()[name].read()).toEqual({
    found: 'whole',
    value: JSON.parse(text),
  });
});
