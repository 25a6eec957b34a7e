import { defineNotification, defineRequest } from '../rpc/protocol';

interface InitializeParams {
  rootUri: string | null;
  initializationOptions?: { cacheDirectory: string };
}

export const initializeRequest = defineRequest<InitializeParams, unknown>('initialize');

export const visibilityNotification = defineNotification<{ isBackground: boolean }>(
  'app/didChangeVisibility',
);
