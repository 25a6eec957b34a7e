import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native-paper';

export function Spinner({ size = 18 }: { size?: number }): ReactNode {
  const { t } = useTranslation();
  return <ActivityIndicator size={size} accessibilityLabel={t('common.loading')} />;
}
