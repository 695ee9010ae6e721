import { sessionOf } from '../../test/unit/sessions';
import { storage } from '../../test/unit/storage';
import { openRecords } from './records';
import { loadSession, saveHandOver, saveSession } from './savedSession';

const session = sessionOf(60);
const reopen = () => loadSession(openRecords());

test('a paused session reopens at the same charge, and an ended one not at all', async () => {
  const paused = { ...session, state: 'paused', remainingMs: 30_250 } as const;
  await saveHandOver(openRecords(), session);
  await saveSession(openRecords(), paused);
  expect(await reopen()).toEqual(paused);
  await saveSession(openRecords(), { ...paused, state: 'ended' });
  expect(await reopen()).toBeNull();
});

test('after a failed save the app reopens asleep, not on the older, fuller charge', async () => {
  await saveHandOver(openRecords(), session);
  jest.spyOn(storage, 'setItem').mockRejectedValue(new Error('Disk full'));
  await saveSession(openRecords(), { ...session, remainingMs: 5000 });
  expect(await reopen()).toMatchObject({ state: 'asleep' });
});

test('a hand-over that fails half way leaves no session behind', async () => {
  const write = storage.setItem;
  jest
    .spyOn(storage, 'setItem')
    .mockImplementationOnce(write)
    .mockRejectedValue(new Error('Disk full'));
  await expect(saveHandOver(openRecords(), session)).rejects.toThrow(
    'Disk full',
  );
  expect(await reopen()).toBeNull();
});
