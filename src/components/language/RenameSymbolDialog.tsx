import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useContainer } from '@/hooks/useContainer';
import { validateIdentifier } from '@/lib/projects/names';
import { createRefactorings } from '@/stores/refactorings';
import { PromptDialog } from '../ui/PromptDialog';
import { showToast } from '../ui/toast';

export function RenameSymbolDialog({
  name,
  onDismiss,
}: {
  name: string;
  onDismiss: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { renameSelectedSymbol } = useContainer().get(createRefactorings);

  async function renameSymbol(newName: string): Promise<void> {
    if (newName === name) return;
    const fileCount = await renameSelectedSymbol(newName);
    showToast(t('language.rename.done', { count: fileCount }), { tone: 'success' });
  }

  return (
    <PromptDialog
      isMonospace
      title={t('language.rename.title', { name })}
      message={t('language.rename.message')}
      label={t('language.rename.label')}
      initialValue={name}
      confirmLabel={t('common.rename')}
      validate={validateIdentifier}
      onSubmit={renameSymbol}
      onDismiss={onDismiss}
    />
  );
}
