import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { AppError } from '@/lib/errors';
import type { BannerProps } from '../ui/Banner';
import { CancelTransferButton } from './CancelTransferButton';
import { GitErrorBanner } from './GitErrorBanner';
import { TransferProgress } from './TransferProgress';
import { isTransfer, type GitController } from './useGitController';

/** The dialog that gets the user past each of these errors. */
const NEXT_STEPS: Record<string, 'token' | 'remote' | 'pushToNewBranch' | undefined> = {
  GIT_ACCESS_DENIED: 'token',
  GIT_AUTHENTICATION_FAILED: 'token',
  GIT_BRANCH_DIVERGED: 'pushToNewBranch',
  GIT_PUSH_BEHIND: 'pushToNewBranch',
  GIT_PUSH_DECLINED: 'pushToNewBranch',
  GIT_REDIRECTED: 'remote',
  GIT_REPOSITORY_NOT_FOUND: 'remote',
  GIT_TOKEN_NEEDS_HTTPS: 'remote',
  GIT_UNSUPPORTED_REMOTE: 'remote',
};

/** The pending command's progress, or the last one's failure with a next step. */
export function CommandFeedback({ controller }: { controller: GitController }): ReactNode {
  const { t } = useTranslation();
  const { error, isPending, progress } = controller;
  const isTransferCommand = isTransfer(controller.lastCommand);

  function getNextStep(errorCode: string): BannerProps['action'] {
    const kind = NEXT_STEPS[errorCode];
    if (kind)
      return { label: t(`git.nextStep.${kind}`), onPress: () => controller.setDialog({ kind }) };
    return isTransferCommand
      ? { label: t('common.retry'), onPress: controller.retryFailedCommand }
      : undefined;
  }

  function getReasonAction({ code, details }: AppError): BannerProps['action'] {
    if (code !== 'GIT_PUSH_DECLINED' || !details.reason) return undefined;
    return {
      label: t('git.serverMessage.show'),
      onPress: () => controller.setDialog({ kind: 'serverMessage', text: String(details.reason) }),
    };
  }

  if (!error && !isPending) return null;
  return (
    <View className="gap-2 border-t border-border p-4">
      {error ? (
        <GitErrorBanner
          error={error}
          action={getNextStep(error.code)}
          secondaryAction={getReasonAction(error)}
          onDismiss={controller.clearError}
        />
      ) : (
        <TransferProgress
          progress={isTransferCommand ? progress : null}
          initialTitle={
            isTransferCommand ? t('git.progress.connecting') : t('git.progress.updatingFiles')
          }
        />
      )}
      {isPending && isTransferCommand && <CancelTransferButton onCancel={controller.cancel} />}
    </View>
  );
}
