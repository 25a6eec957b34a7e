import { useEffect, useState } from 'react';
import { useContainer } from './useContainer';

interface SavedCredential {
  isSaved: boolean;
  deleteCredential: () => Promise<void>;
}

/** Tells whether a token is saved for `remoteHost`, without putting the token in React state. */
export function useSavedCredential(remoteHost: string): SavedCredential {
  const { credentialStore } = useContainer().services;
  const [savedHost, setSavedHost] = useState<string>();

  useEffect(() => {
    credentialStore.getCredential(remoteHost).then(
      (credential) => setSavedHost(credential?.remoteHost),
      () => setSavedHost(undefined),
    );
  }, [credentialStore, remoteHost]);

  async function deleteCredential(): Promise<void> {
    await credentialStore.deleteCredential(remoteHost);
    setSavedHost(undefined);
  }

  return { isSaved: savedHost === remoteHost, deleteCredential };
}
