import type * as z from 'zod';
import type { KeyValueStore } from '../platform/types';

/** One JSON value in the key-value store. */
export interface StoredValue<Value> {
  /** Resolves to null when the value is absent or malformed. Rejects when the store fails. */
  load(): Promise<Value | null>;
  save(value: Value): Promise<void>;
  remove(): Promise<void>;
}

export function createStoredValue<Value>(
  store: KeyValueStore,
  key: string,
  schema: z.ZodType<Value>,
): StoredValue<Value> {
  return {
    async load() {
      const json = await store.getItem(key);
      try {
        return json === null ? null : schema.parse(JSON.parse(json));
      } catch {
        return null;
      }
    },
    save: value => store.setItem(key, JSON.stringify(value)),
    remove: () => store.removeItem(key),
  };
}
