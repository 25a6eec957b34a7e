import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useAppStore } from '@/hooks/useAppStore';
import { FONT_SIZE_RANGE, HEAP_MB_RANGE, settingsSchema, type Settings } from '@/lib/settings';
import { createSettingsStore } from '@/stores/settingsStore';
import { Badge } from '../ui/Badge';
import { Header } from '../ui/Header';
import { Row } from '../ui/Row';
import { Screen } from '../ui/Screen';
import { SectionTitle } from '../ui/SectionTitle';
import { Stepper } from '../ui/Stepper';
import { Switch } from '../ui/Switch';
import { showErrorToast } from '../ui/toast';
import { ChoiceSetting } from './ChoiceSetting';
import { EditorPreview } from './EditorPreview';
import { SettingRow } from './SettingRow';

const HEAP_STEP_MB = 64;

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const { settings, updateSettings } = useAppStore(createSettingsStore, (state) => state);
  const { shape } = settingsSchema;

  function applyChanges(changes: Partial<Settings>): void {
    updateSettings(changes).catch(showErrorToast);
  }

  return (
    <Screen>
      <Header isModal title={t('settings.title')} />
      <ScrollView contentContainerClassName="pb-6">
        <SectionTitle title={t('settings.appearance')} />
        <ChoiceSetting
          name="theme"
          label={t('settings.theme')}
          values={shape.theme.options}
          getValueLabel={(theme) => t(`settings.themes.${theme}`)}
        />
        <ChoiceSetting
          name="locale"
          label={t('settings.language')}
          values={shape.locale.options}
          getValueLabel={(locale) => t(`settings.languages.${locale}`)}
        />

        <SectionTitle title={t('settings.editor')} />
        <EditorPreview fontSize={settings.fontSize} tabWidth={settings.tabWidth} />
        <SettingRow label={t('settings.fontSize')}>
          <Stepper
            label={t('settings.fontSize')}
            value={settings.fontSize}
            range={FONT_SIZE_RANGE}
            onChange={(fontSize) => applyChanges({ fontSize })}
          />
        </SettingRow>
        <ChoiceSetting
          name="tabWidth"
          label={t('settings.tabWidth')}
          values={[...shape.tabWidth.values]}
          getValueLabel={String}
        />
        <SettingRow label={t('settings.wordWrap')}>
          <Switch
            label={t('settings.wordWrap')}
            value={settings.wordWrap}
            onChange={(wordWrap) => applyChanges({ wordWrap })}
          />
        </SettingRow>
        <ChoiceSetting
          name="keyboardType"
          label={t('settings.keyboard')}
          hint={t(`settings.keyboardHints.${settings.keyboardType}`)}
          values={shape.keyboardType.options}
          getValueLabel={(keyboardType) => t(`settings.keyboards.${keyboardType}`)}
        />

        <SectionTitle title={t('settings.java')} />
        <SettingRow label={t('settings.maximumHeap')} hint={t('settings.maximumHeapHint')}>
          <Stepper
            label={t('settings.maximumHeap')}
            value={settings.heapMb}
            valueLabel={t('settings.megabytes', { value: settings.heapMb })}
            range={HEAP_MB_RANGE}
            step={HEAP_STEP_MB}
            onChange={(heapMb) => applyChanges({ heapMb })}
          />
        </SettingRow>

        <SectionTitle title={t('common.appName')} />
        <Row
          hasChevron
          title={t('store.removeAds')}
          trailing={settings.adFree && <Badge color="success" label={t('store.purchased')} />}
          onPress={() => router.navigate('/store')}
        />
        <Row
          hasChevron
          title={t('settings.about.title')}
          onPress={() => router.navigate('/about')}
        />
      </ScrollView>
    </Screen>
  );
}
