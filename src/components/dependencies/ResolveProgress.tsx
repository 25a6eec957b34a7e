import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Progress } from '@/api/rpc/protocol';
import type { DownloadPhase } from '@/api/tooling/dependencies';
import { ProgressCard } from '../ui/ProgressCard';

export function ResolveProgress({ progress }: { progress: Progress }): ReactNode {
  const { t } = useTranslation();
  const title = t(`dependencies.phases.${progress.task as DownloadPhase}`);
  if (progress.total === 0) {
    return (
      <ProgressCard
        title={title}
        detail={progress.completed > 0 ? String(progress.completed) : undefined}
      />
    );
  }
  const completed = Math.min(progress.completed, progress.total);
  return (
    <ProgressCard
      title={title}
      detail={`${completed} / ${progress.total}`}
      fraction={completed / progress.total}
    />
  );
}
