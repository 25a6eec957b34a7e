import type { NetworkMonitor } from '@/api/networkMonitor';
import { Emitter, type Unsubscribe } from '@/lib/Emitter';

export class FakeNetworkMonitor implements NetworkMonitor {
  private readonly changes = new Emitter<boolean>();
  private isConnected = true;

  setOnline(isOnline: boolean): void {
    this.isConnected = isOnline;
    this.changes.emit(isOnline);
  }

  async isOnline(): Promise<boolean> {
    return this.isConnected;
  }

  subscribe(listener: (isOnline: boolean) => void): Unsubscribe {
    return this.changes.subscribe(listener);
  }
}
