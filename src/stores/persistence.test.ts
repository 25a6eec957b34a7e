import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import { createPersistedValue } from './persistence';

const counter = createPersistedValue({
  key: 'counter',
  version: 1,
  schema: z.int(),
  defaultValue: 0,
});

test('loads the saved value', async () => {
  await counter.save(7);

  expect(await counter.load()).toBe(7);
});

describe.each([
  ['truncated JSON', '{"version":1,"val'],
  ['a value of the wrong type', '{"version":1,"value":"seven"}'],
  ['an unknown version', '{"version":2,"value":7}'],
])('a record with %s', (_description, json) => {
  beforeEach(() => AsyncStorage.setItem('counter', json));

  test('loads as the default value', async () => {
    expect(await counter.load()).toBe(0);
  });

  test('survives the next save', async () => {
    await counter.load();
    await counter.save(1);

    const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    expect(entries.map(([, value]) => value)).toContain(json);
  });
});
