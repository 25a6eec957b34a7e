import type { CredentialStore, GitCredential } from '@/api/credentialStore';

export class MemoryCredentialStore implements CredentialStore {
  private readonly credentialsByHost = new Map<string, GitCredential>();

  async getCredential(remoteHost: string): Promise<GitCredential | null> {
    return this.credentialsByHost.get(remoteHost) ?? null;
  }

  async saveCredential(credential: GitCredential): Promise<void> {
    this.credentialsByHost.set(credential.remoteHost, credential);
  }

  async deleteCredential(remoteHost: string): Promise<void> {
    this.credentialsByHost.delete(remoteHost);
  }
}
