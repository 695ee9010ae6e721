import type { Type } from '@badrap/valita';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { serialQueue } from '../utils/promises';
import { conform } from '../utils/schema';

export type Reading<T> =
  { found: 'whole'; value: T } | { found: 'nothing' | 'damage' };

export interface StoredRecord<T> {
  /** Never rejects. */
  read(): Promise<Reading<T>>;
  write(value: T): Promise<void>;
  erase(): Promise<void>;
}

/**
 * One JSON value. The format version is part of the key, so a release never
 * touches a record that a newer one wrote. A value that could not be read is
 * copied to `<key>.damaged` before anything replaces it.
 */
export function storedRecord<T>(
  name: string,
  version: number,
  schema: Type<T>,
): StoredRecord<T> {
  const storage = createAsyncStorage('tuckaphone');
  const key = `${name}.v${version}`;
  const inTurn = serialQueue();
  let damaged = false;

  async function keepDamageAside() {
    const text = damaged ? await storage.getItem(key) : null;
    if (text !== null) {
      await storage.setItem(`${key}.damaged`, text);
    }
    damaged = false;
  }

  return {
    read: () =>
      inTurn(async (): Promise<Reading<T>> => {
        try {
          const text = await storage.getItem(key);
          return text === null
            ? { found: 'nothing' }
            : { found: 'whole', value: conform(schema, JSON.parse(text)) };
        } catch {
          damaged = true;
          return { found: 'damage' };
        }
      }),
    write: value =>
      inTurn(async () => {
        await keepDamageAside();
        await storage.setItem(key, JSON.stringify(value));
      }),
    erase: () => inTurn(() => storage.removeItem(key)),
  };
}

export const valueOr = <T>(reading: Reading<T>, otherwise: T) =>
  reading.found === 'whole' ? reading.value : otherwise;
