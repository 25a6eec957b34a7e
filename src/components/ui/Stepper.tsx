import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AddLine from 'react-native-remix-icon/src/icons/AddLine';
import SubtractLine from 'react-native-remix-icon/src/icons/SubtractLine';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface StepperProps {
  /** Names the value in the buttons' accessible names. */
  label: string;
  value: number;
  valueLabel?: string;
  range: { min: number; max: number };
  step?: number;
  onChange: (value: number) => void;
}

export function Stepper({
  label,
  value,
  valueLabel = String(value),
  range,
  step = 1,
  onChange,
}: StepperProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center">
      <View className="absolute inset-x-0 inset-y-1 rounded-lg border border-border" />
      <IconButton
        icon={SubtractLine}
        iconSize={16}
        color="foreground"
        label={t('common.decrease', { name: label })}
        disabled={value <= range.min}
        onPress={() => onChange(Math.max(value - step, range.min))}
      />
      <Text variant="label" aria-live="polite" className="min-w-10 text-center">
        {valueLabel}
      </Text>
      <IconButton
        icon={AddLine}
        iconSize={16}
        color="foreground"
        label={t('common.increase', { name: label })}
        disabled={value >= range.max}
        onPress={() => onChange(Math.min(value + step, range.max))}
      />
    </View>
  );
}
