import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppStore } from '@/hooks/useAppStore';
import { createRuntimeStore } from '@/stores/runtimeStore';
import { ProgressCard } from '../ui/ProgressCard';

/** Renders nothing unless the Java runtime is being extracted. */
export function ExtractionProgress({ className }: { className: string }): ReactNode {
  const { t } = useTranslation();
  const fraction = useAppStore(createRuntimeStore, (state) => state.extractedFraction);
  if (fraction === null) return null;
  return (
    <View className={className}>
      <ProgressCard
        title={t('projects.setup.title')}
        detail={t('projects.setup.percent', { percent: Math.floor(fraction * 100) })}
        fraction={fraction}
      />
    </View>
  );
}
