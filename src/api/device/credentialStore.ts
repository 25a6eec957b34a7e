import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';
import type { CredentialStore } from '../credentialStore';

/** SecureStore keys may hold only letters, digits, `.`, `-` and `_`. The encoding is injective. */
function getStorageKey(remoteHost: string): string {
  return `git.${remoteHost.replace(/[^A-Za-z0-9.-]/g, (character) => `_${character.charCodeAt(0)}_`)}`;
}

export const deviceCredentialStore: CredentialStore = {
  async getCredential(remoteHost) {
    const json = await getItemAsync(getStorageKey(remoteHost));
    return json === null ? null : JSON.parse(json);
  },
  saveCredential: (credential) =>
    setItemAsync(getStorageKey(credential.remoteHost), JSON.stringify(credential)),
  deleteCredential: (remoteHost) => deleteItemAsync(getStorageKey(remoteHost)),
};
