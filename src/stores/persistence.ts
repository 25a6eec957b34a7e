import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

interface PersistedValueOptions<T> {
  key: string;
  version: number;
  schema: z.ZodType<T>;
  defaultValue: T;
}

export interface PersistedValue<T> {
  /** Returns the stored value, or `defaultValue` after setting an unreadable record aside. */
  load(): Promise<T>;
  save(value: T): Promise<void>;
  remove(): Promise<void>;
}

/** Stores one value in AsyncStorage as `{ version, value }`. */
export function createPersistedValue<T>({
  key,
  version,
  schema,
  defaultValue,
}: PersistedValueOptions<T>): PersistedValue<T> {
  const recordSchema = z.object({ version: z.literal(version), value: z.unknown() });

  return {
    async load() {
      const json = await AsyncStorage.getItem(key);
      if (json === null) return defaultValue;
      try {
        return schema.parse(recordSchema.parse(JSON.parse(json)).value);
      } catch {
        await AsyncStorage.setItem(`unreadable/${key}/${Date.now()}`, json);
        await AsyncStorage.removeItem(key);
        return defaultValue;
      }
    },
    async save(value) {
      await AsyncStorage.setItem(key, JSON.stringify({ version, value }));
    },
    remove: () => AsyncStorage.removeItem(key),
  };
}
