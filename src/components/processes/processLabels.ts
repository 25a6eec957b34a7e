import type { ProcessRecord, ProcessState } from '@/api/javaRuntime';
import type { PaletteColor } from '@/theme/palette';

export const STATE_COLORS: Record<ProcessState, PaletteColor> = {
  starting: 'info',
  running: 'success',
  exited: 'muted',
  killed: 'warning',
  failed: 'error',
};

/** Returns the main class without its package. A label such as `mvn package` stays whole. */
export function getProcessName({ mainClass }: ProcessRecord): string {
  return mainClass.includes(' ') ? mainClass : mainClass.slice(mainClass.lastIndexOf('.') + 1);
}

export function joinDetails(...details: (string | false | undefined)[]): string {
  return details.filter(Boolean).join(' · ');
}

/** Formats `durationMs` as `0:42` or `1:05:09`. */
export function formatElapsedTime(durationMs: number): string {
  const totalSeconds = Math.max(Math.floor(durationMs / 1000), 0);
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = String(Math.floor(totalSeconds / 60) % 60);
  const seconds = String(totalSeconds % 60).padStart(2, '0');
  return hours > 0 ? `${hours}:${minutes.padStart(2, '0')}:${seconds}` : `${minutes}:${seconds}`;
}
