import { AppError, toAppError } from '@/lib/errors';
import { i18n } from './i18n';

/** Returns the message for `error` in the user's language. */
export function describeError(error: unknown): string {
  const { code, message, details } = toAppError(error);
  const key = `errors.${code}`;
  const count = typeof details.count === 'number' ? details.count : undefined;
  if (!i18n.exists(key, { count })) return i18n.t('common.unexpectedError', { message });
  return i18n.t(key, { count, replace: { message, ...details }, defaultValue: code });
}

export function describeErrorCode(code: string): string {
  return describeError(new AppError(code, code));
}
