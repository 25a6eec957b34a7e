import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useContainer } from '@/hooks/useContainer';
import { validateRemoteUrl } from '@/lib/git/forms';
import { suggestHttpsUrl } from '@/lib/git/remoteUrl';
import { createGitOperations } from '@/stores/GitOperations';
import { PromptDialog } from '../ui/PromptDialog';

interface RemoteDialogProps {
  remoteUrl?: string;
  onSaved: () => void;
  onDismiss: () => void;
}

export function RemoteDialog({ remoteUrl = '', onSaved, onDismiss }: RemoteDialogProps): ReactNode {
  const { t } = useTranslation();
  const operations = useContainer().get(createGitOperations);
  return (
    <PromptDialog
      title={t('git.remote.title')}
      message={t('git.remote.message')}
      label={t('git.clone.url')}
      placeholder={t('git.clone.urlExample')}
      keyboardType="url"
      initialValue={suggestHttpsUrl(remoteUrl) ?? remoteUrl}
      confirmLabel={t('common.save')}
      validate={validateRemoteUrl}
      onSubmit={(url) => operations.setRemoteUrl(url).then(onSaved)}
      onDismiss={onDismiss}
    />
  );
}
