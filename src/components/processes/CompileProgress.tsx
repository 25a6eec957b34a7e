import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppStore } from '@/hooks/useAppStore';
import { createCompileStore } from '@/stores/compileStore';
import { Button } from '../ui/Button';
import { ProgressCard } from '../ui/ProgressCard';

export function CompileProgress({ onCancel }: { onCancel: () => void }): ReactNode {
  const { t } = useTranslation();
  const progress = useAppStore(createCompileStore, (state) => state.progress);
  const hasTotal = progress !== null && progress.total > 1;

  return (
    <View className="gap-2 p-4">
      <ProgressCard
        title={t('run.compiling')}
        detail={hasTotal ? `${progress.completed} / ${progress.total}` : undefined}
        fraction={hasTotal ? progress.completed / progress.total : undefined}
      />
      <Button
        variant="ghost"
        size="small"
        className="self-end"
        label={t('common.cancel')}
        onPress={onCancel}
      />
    </View>
  );
}
