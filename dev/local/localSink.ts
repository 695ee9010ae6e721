import type { UsageBatch, UsageSink } from '../../src/services/UsageSink';

export const SINK_MOODS = ['accept', 'refuse', 'hang'] as const;
export type SinkMood = (typeof SINK_MOODS)[number];

/** Keeps the batches in memory, and sends them nowhere. */
export function createLocalSink(
  mood: () => SinkMood,
): UsageSink & { received: UsageBatch[] } {
  const received: UsageBatch[] = [];
  return {
    received,
    async send(batch) {
      if (mood() === 'hang') {
        await new Promise(() => {});
      }
      if (mood() === 'refuse') {
        throw new Error('The local sink is set to refuse');
      }
      received.push(batch);
    },
  };
}
