export interface GitCredential {
  /** The host name, followed by the port if the URL has one. */
  remoteHost: string;
  username: string;
  token: string;
}

export interface CredentialStore {
  getCredential(remoteHost: string): Promise<GitCredential | null>;
  saveCredential(credential: GitCredential): Promise<void>;
  deleteCredential(remoteHost: string): Promise<void>;
}
