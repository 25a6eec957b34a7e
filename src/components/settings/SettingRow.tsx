import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../ui/Text';

interface SettingRowProps {
  label: string;
  hint?: string;
  children: ReactNode;
}

/** A label and its control, which moves below the label when both do not fit. */
export function SettingRow({ label, hint, children }: SettingRowProps): ReactNode {
  return (
    <View className="mx-4">
      <View className="min-h-13 flex-row flex-wrap content-center items-center justify-between gap-x-3 gap-y-1 border-b border-border py-1">
        <Text variant="label">{label}</Text>
        {children}
      </View>
      {hint !== undefined && (
        <Text variant="caption" color="muted" className="pt-2">
          {hint}
        </Text>
      )}
    </View>
  );
}
