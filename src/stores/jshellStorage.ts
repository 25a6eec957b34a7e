import { z } from 'zod';
import { jshellEntrySchema } from '@/lib/jshell/entry';
import { createPersistedValue, type PersistedValue } from './persistence';

/** Android cannot read an AsyncStorage value of 2 MB or more. */
const MAX_LIST_JSON_LENGTH = 200_000;

const transcriptSchema = z.object({
  entries: z.array(jshellEntrySchema),
  /** Distinct inputs for recall, oldest first. Unlike `entries`, they outlive Reset. */
  history: z.array(z.string()),
});

export type JShellTranscript = z.infer<typeof transcriptSchema>;

/** Stores as many of the most recent entries and inputs as fit. */
export function createJShellStorage(): PersistedValue<JShellTranscript> {
  const storage = createPersistedValue({
    key: 'jshell',
    version: 1,
    schema: transcriptSchema,
    defaultValue: { entries: [], history: [] },
  });
  return {
    ...storage,
    save: ({ entries, history }) =>
      storage.save({ entries: takeRecentItems(entries), history: takeRecentItems(history) }),
  };
}

function takeRecentItems<Item>(items: Item[]): Item[] {
  let jsonLength = 0;
  for (let index = items.length - 1; index >= 0; index--) {
    jsonLength += JSON.stringify(items[index]).length;
    if (jsonLength > MAX_LIST_JSON_LENGTH) return items.slice(index + 1);
  }
  return items;
}
