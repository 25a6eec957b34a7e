import { createStore, type StoreApi } from 'zustand/vanilla';
import { createDefaultSettings, settingsSchema, type Settings } from '@/lib/settings';
import { createPersistedValue } from './persistence';

export interface SettingsState {
  settings: Settings;
  loadSettings(): Promise<void>;
  /** Applies `changes` at once. Resolves when they are stored. */
  updateSettings(changes: Partial<Settings>): Promise<void>;
}

export function createSettingsStore(): StoreApi<SettingsState> {
  const defaultValue = createDefaultSettings(Intl.DateTimeFormat().resolvedOptions().locale);
  const storage = createPersistedValue({
    key: 'settings',
    version: 1,
    schema: settingsSchema,
    defaultValue,
  });

  return createStore<SettingsState>((set, get) => ({
    settings: defaultValue,

    async loadSettings() {
      set({ settings: await storage.load() });
    },

    async updateSettings(changes) {
      const settings = settingsSchema.parse({ ...get().settings, ...changes });
      set({ settings });
      await storage.save(settings);
    },
  }));
}
