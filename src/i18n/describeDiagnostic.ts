import type { Diagnostic } from '@/lib/diagnostics/diagnostic';
import { AppError } from '@/lib/errors';
import { describeError } from './describeError';
import { i18n } from './i18n';
import { javacMessages } from './locales/es-419/javacMessages';

/** A compiler message or one of its arguments, in English. Those with a `code` are translatable. */
interface MessagePart {
  text: string;
  code?: string;
  arguments?: MessagePart[];
}

function translateToSpanish({ text, code = '', arguments: parts = [] }: MessagePart): string {
  const translation = javacMessages[code]?.replace(/\{(\d)\}/g, (_, index: string) =>
    translateToSpanish(parts[Number(index)] ?? { text: '' }),
  );
  return translation ?? text;
}

/** Returns the message in the user's language, or javac's own if it has no translation. */
export function describeDiagnostic({
  code,
  message,
  details,
}: Pick<Diagnostic, 'code' | 'message' | 'details'>): string {
  if (/^[A-Z_]+$/.test(code)) return describeError(new AppError(code, message, details));
  if (i18n.language === 'en') return message;
  return translateToSpanish({
    text: message,
    code,
    arguments: details?.arguments as MessagePart[],
  });
}
