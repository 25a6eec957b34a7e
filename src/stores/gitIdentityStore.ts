import { createStore, type StoreApi } from 'zustand/vanilla';
import { identitySchema, type Identity } from '@/lib/git/forms';
import { createPersistedValue } from './persistence';

interface GitIdentityState {
  /** The author of the last commit, which every project shares. */
  identity: Identity | null;
  loadIdentity(): Promise<void>;
  saveIdentity(identity: Identity): Promise<void>;
}

export function createGitIdentityStore(): StoreApi<GitIdentityState> {
  const storage = createPersistedValue({
    key: 'gitIdentity',
    version: 1,
    schema: identitySchema.nullable(),
    defaultValue: null,
  });

  return createStore<GitIdentityState>((set) => ({
    identity: null,
    loadIdentity: async () => set({ identity: await storage.load() }),
    async saveIdentity(identity) {
      await storage.save(identity);
      set({ identity });
    },
  }));
}
