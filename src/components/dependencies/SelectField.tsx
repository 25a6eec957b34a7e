import type { ReactNode } from 'react';
import { View } from 'react-native';
import ArrowDownSLine from 'react-native-remix-icon/src/icons/ArrowDownSLine';
import { Icon } from '../ui/Icon';
import { Spinner } from '../ui/Spinner';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface SelectFieldProps {
  label: string;
  value: string;
  isLoading?: boolean;
  /** Opens the choices. Omit it while there are none. */
  onPress?: () => void;
}

/** A labelled field whose value is chosen from a menu. */
export function SelectField({
  label,
  value,
  isLoading = false,
  onPress,
}: SelectFieldProps): ReactNode {
  return (
    <View className="gap-1.5">
      <Text variant="label">{label}</Text>
      <Touchable
        aria-label={`${label} ${value}`}
        disabled={!onPress}
        className="min-h-11 flex-row items-center gap-2 rounded-lg border border-border bg-card px-3 py-2"
        onPress={onPress}
      >
        <Text variant="code" className="flex-1">
          {value}
        </Text>
        {isLoading && <Spinner />}
        {onPress && <Icon icon={ArrowDownSLine} />}
      </Touchable>
    </View>
  );
}
