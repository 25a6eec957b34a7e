import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { EditorDocument } from '@/lib/editor/EditorDocument';
import { AppError } from '@/lib/errors';
import { PromptDialog } from '../ui/PromptDialog';

interface GoToLineDialogProps {
  document: EditorDocument;
  onJump: () => void;
  onDismiss: () => void;
}

export function GoToLineDialog({ document, onJump, onDismiss }: GoToLineDialogProps): ReactNode {
  const { t } = useTranslation();
  const lineCount = document.state.doc.lines;

  function goToLine(text: string): void {
    const line = Number(text);
    if (line < 1 || line > lineCount) {
      const message = `line ${line} is outside 1..${lineCount}`;
      throw new AppError('LINE_NUMBER_OUT_OF_RANGE', message, { lineCount });
    }
    document.revealPosition({ line, col: 1 });
    onJump();
  }

  return (
    <PromptDialog
      title={t('editor.goToLine.title')}
      label={t('editor.goToLine.label')}
      hint={t('editor.goToLine.hint', { lineCount })}
      confirmLabel={t('editor.goToLine.confirm')}
      keyboardType="number-pad"
      isMonospace
      validate={(text) => (/^\d+$/.test(text) ? null : 'LINE_NUMBER_INVALID')}
      onSubmit={goToLine}
      onDismiss={onDismiss}
    />
  );
}
