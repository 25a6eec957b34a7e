import { Toast } from 'toastify-react-native';
import { describeError } from '@/i18n/describeError';
import { hasErrorCode } from '@/lib/errors';
import { playHaptic } from './haptics';
import type { Tone } from './tones';

const MIN_DURATION_MS = 3000;
const MIN_DURATION_WITH_ACTION_MS = 8000;
const READING_MS_PER_CHARACTER = 60;

export interface ToastContent {
  message: string;
  tone: Tone;
  action?: { label: string; onPress: () => void };
}

export function showToast(
  message: string,
  { tone = 'info', action }: Partial<Omit<ToastContent, 'message'>> = {},
): void {
  if (tone === 'success') playHaptic('success');
  if (tone === 'error') playHaptic('failure');
  const content: ToastContent = { message, tone, action };
  const minDurationMs = action ? MIN_DURATION_WITH_ACTION_MS : MIN_DURATION_MS;
  Toast.show({
    props: content,
    visibilityTime: Math.max(minDurationMs, message.length * READING_MS_PER_CHARACTER),
  });
}

/** Shows the message for `error`, unless the user caused it by cancelling. */
export function showErrorToast(error: unknown): void {
  if (!hasErrorCode(error, 'CANCELLED')) showToast(describeError(error), { tone: 'error' });
}
