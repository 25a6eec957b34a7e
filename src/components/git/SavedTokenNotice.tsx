import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Key2Line from 'react-native-remix-icon/src/icons/Key2Line';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useSavedCredential } from '@/hooks/useSavedCredential';
import { Banner } from '../ui/Banner';
import { showErrorToast, showToast } from '../ui/toast';

/** Renders nothing unless a token is saved for `host`. */
export function SavedTokenNotice({ host }: { host: string }): ReactNode {
  const { t } = useTranslation();
  const { isSaved, deleteCredential } = useSavedCredential(host);
  const removal = useAsyncAction(async () => {
    await deleteCredential();
    showToast(t('git.token.removed'));
  }, showErrorToast);

  if (!isSaved) return null;
  return (
    <Banner
      tone="info"
      icon={Key2Line}
      message={t('git.token.isSaved', { host })}
      action={{ label: t('git.token.remove'), onPress: removal.run }}
    />
  );
}
