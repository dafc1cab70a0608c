import type { KeyValueStore } from '@holdall/services';
import type { z } from 'zod';

/** Describes one JSON value in the key-value store. */
export interface PersistedValue<Value> {
  key: string;
  schema: z.ZodType<Value>;
  defaultValue: Value;
}

/** Returns `defaultValue` when the key is missing or its value does not match `schema`. */
export function readPersistedValue<Value>(
  keyValueStore: KeyValueStore,
  { key, schema, defaultValue }: PersistedValue<Value>,
): Value {
  const json = keyValueStore.getString(key);
  return json === undefined ? defaultValue : schema.catch(defaultValue).parse(JSON.parse(json));
}

export function writePersistedValue<Value>(
  keyValueStore: KeyValueStore,
  { key }: PersistedValue<Value>,
  value: Value,
): void {
  keyValueStore.setString(key, JSON.stringify(value));
}
