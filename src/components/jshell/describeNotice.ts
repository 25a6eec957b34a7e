import type { TFunction } from 'i18next';
import { describeCompilerMessage } from '@/i18n/describeDiagnostic';
import type { DeclarationNotice, JShellNotice } from '@/lib/jshell/entry';

export function describeNotice(t: TFunction, notice: JShellNotice): string {
  if ('kind' in notice) return describeDeclaration(t, notice);
  if (notice.code === 'compilerError') return describeCompilerMessage(notice.message);
  if (notice.code === 'exception')
    return t('jshell.notices.exception', { stackTrace: notice.stackTrace });
  if (notice.code === 'exited') return t('jshell.notices.exited', { exitCode: notice.exitCode });
  return t(`jshell.notices.${notice.code}`);
}

function describeDeclaration(
  t: TFunction,
  { code, kind, name, missingNames }: DeclarationNotice,
): string {
  const declaration = t(`jshell.declarations.${kind}`, { name });
  const names = missingNames.join(', ');
  const event = t(`jshell.notices.${code}`, { declaration, names });
  return names === '' || code === 'unusable'
    ? event
    : t('jshell.notices.incomplete', { event, names });
}
