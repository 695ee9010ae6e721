import uuid from 'react-native-uuid';
import { valueOr, type StoredRecord } from '../db/record';
import type { StoredUsage } from '../db/records';
import { usageFactSchema, type UsageFact } from '../types/usage';
import { ignore, within } from '../utils/promises';
import { conform } from '../utils/schema';
import type { UsageBatch, UsageSink } from './UsageSink';

export const MOST_QUEUED = 200;
const SINK_PATIENCE_MS = 15_000;

const batchOf = ({ installId, events }: StoredUsage): UsageBatch => ({
  installId,
  events: events.map(event => ({
    ...conform(usageFactSchema, event),
    createdAt: event.createdAt,
  })),
});

/** Holds usage events until the sink has taken them. */
export function usageQueue(
  record: StoredRecord<StoredUsage>,
  sink?: UsageSink,
) {
  /** Null while sharing is off. */
  let queue: StoredUsage | null = null;
  let online = false;
  let sending = false;

  function keep(next: StoredUsage | null) {
    queue = next;
    (next ? record.write(next) : record.erase()).catch(ignore);
  }

  async function flush() {
    if (!sink || sending) {
      return;
    }
    sending = true;
    try {
      while (online && queue?.events.length) {
        const sent = new Set(queue.events);
        await within(SINK_PATIENCE_MS, sink.send(batchOf(queue)));
        if (queue) {
          keep({
            ...queue,
            events: queue.events.filter(event => !sent.has(event)),
          });
        }
      }
    } catch {
      // The events stay queued for the next flush.
    } finally {
      sending = false;
    }
  }

  /** Turning off also forgets the install id. */
  function setSharing(on: boolean) {
    if (!on) {
      keep(null);
    } else if (!queue) {
      keep({ installId: uuid.v4(), events: [] });
    }
  }

  return {
    async open(sharing: boolean) {
      queue = sharing
        ? valueOr<StoredUsage | null>(await record.read(), null)
        : null;
      setSharing(sharing);
    },
    setSharing,
    setOnline(connected: boolean) {
      online = connected;
      flush();
    },
    add(fact: UsageFact) {
      if (!queue) {
        return;
      }
      const event = {
        ...conform(usageFactSchema, fact),
        id: uuid.v4(),
        createdAt: new Date().toISOString(),
        sent: false as const,
      };
      keep({ ...queue, events: [...queue.events, event].slice(-MOST_QUEUED) });
      flush();
    },
  };
}

export type UsageQueue = ReturnType<typeof usageQueue>;
