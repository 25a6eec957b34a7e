import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import CheckboxBlankCircleLine from 'react-native-remix-icon/src/icons/CheckboxBlankCircleLine';
import RadioButtonLine from 'react-native-remix-icon/src/icons/RadioButtonLine';
import { DEPENDENCY_SCOPES, type DependencyScope } from '@/lib/build/buildModel';
import { playHaptic } from '../ui/haptics';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface ScopeFieldProps {
  value: DependencyScope;
  onChange: (scope: DependencyScope) => void;
}

export function ScopeField({ value, onChange }: ScopeFieldProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="gap-1.5">
      <Text variant="label">{t('dependencies.scope')}</Text>
      <View
        role="radiogroup"
        aria-label={t('dependencies.scope')}
        className="overflow-hidden rounded-lg border border-border bg-card"
      >
        {DEPENDENCY_SCOPES.map((scope, index) => (
          <Touchable
            key={scope}
            role="radio"
            aria-checked={scope === value}
            aria-label={t(`dependencies.scopes.${scope}`)}
            accessibilityHint={t(`dependencies.scopeHints.${scope}`)}
            className={`flex-row items-center gap-3 border-border px-3 py-2.5 ${index > 0 ? 'border-t' : ''}`}
            onPress={() => {
              playHaptic('selection');
              onChange(scope);
            }}
          >
            {scope === value ? (
              <Icon icon={RadioButtonLine} color="accent" />
            ) : (
              <Icon icon={CheckboxBlankCircleLine} />
            )}
            <View className="flex-1">
              <Text variant="label">{t(`dependencies.scopes.${scope}`)}</Text>
              <Text variant="caption" color="muted">
                {t(`dependencies.scopeHints.${scope}`)}
              </Text>
            </View>
          </Touchable>
        ))}
      </View>
    </View>
  );
}
