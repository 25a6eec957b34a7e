import type { CompilerMessage } from '@/lib/diagnostics/compilerMessage';
import type { Diagnostic } from '@/lib/diagnostics/diagnostic';
import { AppError } from '@/lib/errors';
import { describeError } from './describeError';
import { i18n } from './i18n';
import { javacMessages } from './locales/es-419/javacMessages';

/** Returns the message in the user's language, or javac's own if it has no translation. */
export function describeCompilerMessage({
  text,
  code = '',
  arguments: parts = [],
}: CompilerMessage): string {
  if (i18n.language === 'en') return text;
  const translation = javacMessages[code]?.replace(/\{(\d)\}/g, (_, index: string) =>
    describeCompilerMessage(parts[Number(index)] ?? { text: '' }),
  );
  return translation ?? text;
}

export function describeDiagnostic({
  code,
  message,
  details,
}: Pick<Diagnostic, 'code' | 'message' | 'details'>): string {
  if (/^[A-Z_]+$/.test(code)) return describeError(new AppError(code, message, details));
  return describeCompilerMessage({
    text: message,
    code,
    arguments: details?.arguments as CompilerMessage[],
  });
}
