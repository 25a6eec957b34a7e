import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Progress } from '@/api/rpc/protocol';
import { ProgressCard } from '../ui/ProgressCard';

interface TransferProgressProps {
  progress: Progress | null;
  /** Shown until the first report. */
  initialTitle: string;
}

/** The progress of a clone, fetch, push or import. */
export function TransferProgress({ progress, initialTitle }: TransferProgressProps): ReactNode {
  const { t } = useTranslation();
  if (progress === null || progress.total === 0) return <ProgressCard title={initialTitle} />;
  const { task, completed, total } = progress;
  return (
    <ProgressCard
      title={t(`git.progress.${task}`, { defaultValue: initialTitle })}
      detail={t('git.progress.count', { completed, total })}
      fraction={completed / total}
    />
  );
}
