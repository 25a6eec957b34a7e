import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ArrowRightSLine from 'react-native-remix-icon/src/icons/ArrowRightSLine';
import CheckboxBlankLine from 'react-native-remix-icon/src/icons/CheckboxBlankLine';
import CheckboxFill from 'react-native-remix-icon/src/icons/CheckboxFill';
import type { Change } from '@/lib/git/repository';
import { Button } from '../ui/Button';
import { playHaptic } from '../ui/haptics';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { ChangeLabel } from './ChangeLabel';

interface ChangeRowProps {
  change: Change;
  isSelected: boolean;
  onToggle: () => void;
  onPress: () => void;
}

export function ChangeRow({ change, isSelected, onToggle, onPress }: ChangeRowProps): ReactNode {
  return (
    <CheckboxRow label={change.path} isChecked={isSelected} onToggle={onToggle}>
      <Touchable
        className="min-h-13 flex-1 flex-row items-center gap-1 py-2 pr-3"
        onPress={onPress}
      >
        <ChangeLabel change={change} />
        <Icon icon={ArrowRightSLine} />
      </Touchable>
    </CheckboxRow>
  );
}

interface SelectionRowProps {
  selectedCount: number;
  totalCount: number;
  canDiscard: boolean;
  onToggle: () => void;
  onDiscard: () => void;
}

export function SelectionRow({
  selectedCount,
  totalCount,
  canDiscard,
  onToggle,
  onDiscard,
}: SelectionRowProps): ReactNode {
  const { t } = useTranslation();
  return (
    <CheckboxRow
      label={t('git.changes.selectAll')}
      isChecked={selectedCount === totalCount}
      onToggle={onToggle}
    >
      <Text variant="caption" color="muted" className="flex-1">
        {t('git.changes.selected', { selectedCount, totalCount })}
      </Text>
      <Button
        variant="link"
        size="small"
        className="my-2 mr-1"
        label={t('git.discard.confirm')}
        accessibilityLabel={t('git.discard.selection')}
        disabled={!canDiscard}
        onPress={onDiscard}
      />
    </CheckboxRow>
  );
}

interface CheckboxRowProps {
  /** The checkbox's accessible name. */
  label: string;
  isChecked: boolean;
  onToggle: () => void;
  children: ReactNode;
}

function CheckboxRow({ label, isChecked, onToggle, children }: CheckboxRowProps): ReactNode {
  return (
    <View>
      <View className="flex-row items-center pl-1">
        <Touchable
          role="checkbox"
          aria-label={label}
          aria-checked={isChecked}
          className="size-11 items-center justify-center rounded-xl"
          onPress={() => {
            playHaptic('selection');
            onToggle();
          }}
        >
          {isChecked ? (
            <Icon icon={CheckboxFill} size={22} color="accent" />
          ) : (
            <Icon icon={CheckboxBlankLine} size={22} />
          )}
        </Touchable>
        {children}
      </View>
      <View className="mx-4 h-px bg-border" />
    </View>
  );
}
