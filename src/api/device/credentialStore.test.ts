import { deviceCredentialStore } from './credentialStore';

// Only the native module is replaced, so expo-secure-store's own key validation runs.
jest.mock('expo-secure-store/build/ExpoSecureStore', () => {
  const values = new Map();
  return {
    getValueWithKeyAsync: async (key: string) => values.get(key) ?? null,
    setValueWithKeyAsync: async (value: string, key: string) => values.set(key, value),
    deleteValueWithKeyAsync: async (key: string) => values.delete(key),
  };
});

const credential = { remoteHost: 'git.example.com:8443', username: 'user', token: 'secret' };

beforeEach(() => deviceCredentialStore.saveCredential(credential));

test('returns the credential of a host that has a port', async () => {
  expect(await deviceCredentialStore.getCredential('git.example.com:8443')).toEqual(credential);
});

test('keeps hosts with similar names apart', async () => {
  expect(await deviceCredentialStore.getCredential('git.example.com_8443')).toBeNull();
});

test('deletes a credential', async () => {
  await deviceCredentialStore.deleteCredential(credential.remoteHost);

  expect(await deviceCredentialStore.getCredential(credential.remoteHost)).toBeNull();
});
