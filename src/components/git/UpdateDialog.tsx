import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { UpdatePlan } from '@/stores/GitOperations';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { Text } from '../ui/Text';
import { ChangeSummary } from './ChangeLabel';

interface UpdateDialogProps {
  plan: UpdatePlan;
  onConfirm: () => void;
  onDismiss: () => void;
}

/** Names the uncommitted changes that a checkout or pull would discard, and those it keeps. */
export function UpdateDialog({ plan, ...props }: UpdateDialogProps): ReactNode {
  const { t } = useTranslation();
  const { kind, target, changes } = plan;
  const conflictingPaths = new Set(plan.conflictingPaths);
  const discarded = changes.filter(({ path }) => conflictingPaths.has(path));
  const kept = changes.filter(({ path }) => !conflictingPaths.has(path));
  const isDestructive = discarded.length > 0;

  return (
    <ConfirmDialog
      {...props}
      title={t(`git.update.${kind}.title`, { name: target.name })}
      confirmLabel={isDestructive ? t(`git.update.${kind}.discard`) : t('git.update.confirm')}
      isDestructive={isDestructive}
    >
      {isDestructive && (
        <>
          <Text>{t('git.update.discarded', { name: target.name, count: discarded.length })}</Text>
          <ChangeSummary changes={discarded} />
        </>
      )}
      {kept.length > 0 && (
        <>
          <Text color="muted">{t('git.update.kept', { count: kept.length })}</Text>
          <ChangeSummary changes={kept} />
        </>
      )}
    </ConfirmDialog>
  );
}
