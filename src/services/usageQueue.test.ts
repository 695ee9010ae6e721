import fc from 'fast-check';
import { createLocalSink, type SinkMood } from '../../dev/local/localSink';
import { deferred, settled } from '../../test/unit/promises';
import { storage } from '../../test/unit/storage';
import { openRecords } from '../db/records';
import { USAGE_FACTS } from '../types/usage';
import { range } from '../utils/lists';
import { MOST_QUEUED, usageQueue } from './usageQueue';
import type { UsageSink } from './UsageSink';

jest.useFakeTimers();

const started = (minutes: number) =>
  ({ name: 'playtime_started', props: { minutes, locked: true } }) as const;

async function launch(sink?: UsageSink) {
  const queue = usageQueue(openRecords().usage, sink);
  await queue.open(true);
  return queue;
}

async function queued() {
  await settled();
  return JSON.parse((await storage.getItem('usage.v1')) ?? 'null')?.events;
}

test('events wait offline, survive a restart, and go out with nothing but the install id', async () => {
  const sink = createLocalSink(() => 'accept');
  (await launch(sink)).add(started(1));
  expect(await queued()).toMatchObject([{ sent: false }]);
  expect(sink.received).toEqual([]);

  (await launch(sink)).setOnline(true);
  expect(await queued()).toEqual([]);
  expect(sink.received).toEqual([
    {
      installId: expect.stringMatching(/^[\da-f-]{36}$/),
      events: [{ ...started(1), createdAt: new Date().toISOString() }],
    },
  ]);
});

test.each<SinkMood>(['refuse', 'hang'])(
  'a sink set to %s leaves events queued for the next flush',
  async first => {
    let mood = first;
    const sink = createLocalSink(() => mood);
    const queue = await launch(sink);
    queue.setOnline(true);
    queue.add(started(1));
    await jest.advanceTimersByTimeAsync(20_000);
    expect(await queued()).toHaveLength(1);

    mood = 'accept';
    queue.add(started(2));
    expect(await queued()).toEqual([]);
    expect(sink.received[0].events).toMatchObject([started(1), started(2)]);
  },
);

test('with no sink the queue keeps only its newest events', async () => {
  const queue = await launch();
  range(MOST_QUEUED + 5).forEach(minutes => queue.add(started(minutes)));
  const events = await queued();
  expect([events.length, events[0].props.minutes]).toEqual([MOST_QUEUED, 5]);
});

test('turning sharing off during a flush leaves nothing stored, and sends no more', async () => {
  const answer = deferred();
  const send = jest.fn(() => answer.promise);
  const queue = await launch({ send });
  queue.setOnline(true);
  queue.add(started(1));
  queue.add(started(2));
  queue.setSharing(false);
  queue.add(started(3));
  answer.resolve();
  expect(await queued()).toBeUndefined();
  expect(send).toHaveBeenCalledTimes(1);
});

test('an event added during a flush is sent after it, once', async () => {
  const sink = createLocalSink(() => 'accept');
  const queue = await launch(sink);
  queue.setOnline(true);
  [1, 2, 3].forEach(minutes => queue.add(started(minutes)));
  await settled();
  expect(sink.received.flatMap(batch => batch.events)).toMatchObject(
    [1, 2, 3].map(started),
  );
});

test('no field of any event takes free text, and unlisted fields are dropped', async () => {
  const fields = USAGE_FACTS.flatMap(fact =>
    Object.values(fact.shape.props.shape),
  );
  fc.assert(
    fc.property(fc.string(), text => {
      expect(fields.filter(field => field.try(`/${text}.jpg`).ok)).toEqual([]);
    }),
  );
  (await launch()).add({
    name: 'app_opened',
    props: { file: 'IMG_1.jpg' },
    error: 'No /path',
  } as never);
  expect(JSON.stringify(await queued())).not.toMatch(/IMG|path/);
});
