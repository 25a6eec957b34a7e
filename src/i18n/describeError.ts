import { toAppError } from '@/lib/errors';
import { i18n } from './i18n';

/** Returns the message for `error` in the user's language. */
export function describeError(error: unknown): string {
  const { code, message, details } = toAppError(error);
  const defaultValue = i18n.t('common.unexpectedError', { message });
  return i18n.t(`errors.${code}`, { message, ...details, defaultValue });
}
