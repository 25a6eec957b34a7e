import type { Unsubscribe } from '@/lib/Emitter';

export interface NetworkMonitor {
  isOnline(): Promise<boolean>;
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}
