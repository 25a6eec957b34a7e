import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useAppStore } from '@/hooks/useAppStore';
import { createSettingsStore } from '@/stores/settingsStore';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';

/** The ad slot. It gives its height to the content while the keyboard is open. */
export function AdBanner(): ReactNode {
  const { t } = useTranslation();
  const adFree = useAppStore(createSettingsStore, (state) => state.settings.adFree);
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);

  if (adFree || isKeyboardVisible) return null;
  return (
    <View className="min-h-12 flex-row items-center gap-2.5 border-t border-border bg-card py-1 pr-1 pl-4">
      <Badge label={t('store.ad.badge')} />
      <Text variant="caption" color="muted" className="flex-1">
        {t('store.ad.message')}
      </Text>
      <Button
        variant="link"
        size="small"
        label={t('store.removeAds')}
        onPress={() => router.navigate('/store')}
      />
    </View>
  );
}
