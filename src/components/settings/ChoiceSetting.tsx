import type { ReactNode } from 'react';
import { useAppStore } from '@/hooks/useAppStore';
import type { Settings } from '@/lib/settings';
import { createSettingsStore } from '@/stores/settingsStore';
import { SegmentedControl } from '../ui/SegmentedControl';
import { showErrorToast } from '../ui/toast';
import { SettingRow } from './SettingRow';

type ChoiceName = 'theme' | 'locale' | 'tabWidth' | 'keyboardType';

interface ChoiceSettingProps<Name extends ChoiceName> {
  name: Name;
  label: string;
  hint?: string;
  values: Settings[Name][];
  getValueLabel: (value: Settings[Name]) => string;
}

export function ChoiceSetting<Name extends ChoiceName>({
  name,
  label,
  hint,
  values,
  getValueLabel,
}: ChoiceSettingProps<Name>): ReactNode {
  const { settings, updateSettings } = useAppStore(createSettingsStore, (state) => state);
  return (
    <SettingRow label={label} hint={hint}>
      <SegmentedControl
        size="small"
        label={label}
        options={values.map((value) => ({ value, label: getValueLabel(value) }))}
        value={settings[name]}
        onChange={(value) => updateSettings({ [name]: value }).catch(showErrorToast)}
      />
    </SettingRow>
  );
}
