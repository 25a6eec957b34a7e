import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ErrorWarningLine from 'react-native-remix-icon/src/icons/ErrorWarningLine';
import { Icon } from './Icon';
import { Text } from './Text';
import { TextBox, type TextBoxProps } from './TextBox';

export interface FieldProps extends TextBoxProps {
  label: string;
  isOptional?: boolean;
  error?: string;
  /** Shown below the input while there is no `error`. */
  hint?: string;
}

export function Field({ label, isOptional = false, error, hint, ...props }: FieldProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="gap-1.5">
      <View className="flex-row items-baseline gap-1.5">
        <Text variant="label">{label}</Text>
        {isOptional && (
          <Text variant="caption" color="muted">
            {t('common.optional')}
          </Text>
        )}
      </View>
      <TextBox accessibilityLabel={label} isInvalid={Boolean(error)} {...props} />
      {error ? (
        <View className="flex-row gap-1.5">
          <View className="pt-px">
            <Icon icon={ErrorWarningLine} size={16} color="error" />
          </View>
          <Text role="alert" aria-live="polite" variant="caption" color="error" className="flex-1">
            {error}
          </Text>
        </View>
      ) : (
        hint !== undefined && (
          <Text variant="caption" color="muted">
            {hint}
          </Text>
        )
      )}
    </View>
  );
}
