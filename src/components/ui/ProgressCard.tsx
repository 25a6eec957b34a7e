import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';
import { Text } from './Text';

interface ProgressCardProps {
  title: string;
  /** A count, such as `1,284 / 2,051`. */
  detail?: string;
  /** From 0 to 1. Omit it while the total is unknown. */
  fraction?: number;
}

export function ProgressCard({ title, detail, fraction }: ProgressCardProps): ReactNode {
  return (
    <View className="gap-3 rounded-xl border border-border bg-card p-4">
      <View className="flex-row items-center gap-3">
        <Text variant="label" aria-live="polite" numberOfLines={2} className="flex-1">
          {title}
        </Text>
        {detail !== undefined && (
          <Text variant="code" color="muted">
            {detail}
          </Text>
        )}
      </View>
      <View className="h-1">
        <ProgressBar
          accessibilityLabel={title}
          progress={fraction}
          indeterminate={fraction === undefined}
          style={styles.bar}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ bar: { borderRadius: 2 } });
