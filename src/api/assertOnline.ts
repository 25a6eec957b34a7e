import { AppError } from '@/lib/errors';
import type { NetworkMonitor } from './networkMonitor';

export async function assertOnline(networkMonitor: NetworkMonitor): Promise<void> {
  if (!(await networkMonitor.isOnline())) throw new AppError('OFFLINE', 'No network connection');
}
