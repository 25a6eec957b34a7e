import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import CloseLine from 'react-native-remix-icon/src/icons/CloseLine';
import { applyAlpha } from '@/theme/palette';
import { usePalette } from '@/theme/usePalette';
import { Button } from './Button';
import { Icon, type IconComponent } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { toneIcons, type Tone } from './tones';

export interface BannerProps {
  tone: Tone;
  message: string;
  title?: string;
  icon?: IconComponent;
  action?: { label: string; onPress: () => void };
  secondaryAction?: BannerProps['action'];
  onDismiss?: () => void;
  className?: string;
}

export function Banner({
  tone,
  message,
  title,
  icon = toneIcons[tone],
  action,
  secondaryAction,
  onDismiss,
  className = '',
}: BannerProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const tint = tone === 'warning' ? palette.warningSquiggle : palette[tone];

  return (
    <View
      className={`flex-row gap-2.5 rounded-lg border p-3 ${className}`}
      style={{ borderColor: applyAlpha(tint, 0.35), backgroundColor: applyAlpha(tint, 0.09) }}
    >
      <Icon icon={icon} color={tone} />
      <View className="flex-1 flex-row flex-wrap justify-between gap-x-3 gap-y-2">
        <View accessible role="alert" aria-live="polite" className="max-w-full">
          {title !== undefined && <Text className="font-sans-semibold">{title}</Text>}
          <Text>{message}</Text>
        </View>
        {action && (
          <View className="-mx-3 -my-2 shrink flex-row flex-wrap items-center">
            <Button variant="link" size="small" className="max-w-full" {...action} />
            {secondaryAction && (
              <Button variant="link" size="small" className="max-w-full" {...secondaryAction} />
            )}
          </View>
        )}
      </View>
      {onDismiss && (
        <View className="-my-3 -mr-3">
          <IconButton
            icon={CloseLine}
            iconSize={18}
            label={t('common.dismiss')}
            onPress={onDismiss}
          />
        </View>
      )}
    </View>
  );
}
