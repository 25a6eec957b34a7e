import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import Constants from 'expo-constants';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useAppStore } from '@/hooks/useAppStore';
import { BUNDLED_COMPONENTS, LICENSE_TEXTS, type BundledComponent } from '@/lib/licenses';
import { createRuntimeStore } from '@/stores/runtimeStore';
import { Badge } from '../ui/Badge';
import { Header } from '../ui/Header';
import { Logo } from '../ui/Logo';
import { Row } from '../ui/Row';
import { Screen } from '../ui/Screen';
import { SectionTitle } from '../ui/SectionTitle';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

export function AboutScreen(): ReactNode {
  const { t } = useTranslation();
  const runtime = useAppStore(createRuntimeStore, (state) => state.runtime);
  const [selectedComponent, setSelectedComponent] = useState<BundledComponent | null>(null);

  return (
    <Screen>
      <Header title={t('settings.about.title')} />
      <ScrollView contentContainerClassName="pb-6">
        <View className="items-center gap-1 px-4 pt-8 pb-2">
          <Logo />
          <Text variant="title" className="mt-3">
            {t('common.appName')}
          </Text>
          <Text color="muted">
            {t('settings.about.version', { version: Constants.expoConfig?.version })}
          </Text>
          {runtime && (
            <Text variant="codeCaption" color="muted">
              {t('settings.about.runtime', { version: runtime.featureVersion })}
            </Text>
          )}
        </View>
        <SectionTitle title={t('settings.about.licenses')} />
        {BUNDLED_COMPONENTS.map((component) => (
          <Row
            key={component.name}
            title={component.name}
            subtitle={component.authors}
            trailing={<Badge label={component.license} />}
            onPress={() => setSelectedComponent(component)}
          />
        ))}
      </ScrollView>
      {selectedComponent && (
        <LicenseSheet component={selectedComponent} onDismiss={() => setSelectedComponent(null)} />
      )}
    </Screen>
  );
}

function LicenseSheet({
  component,
  onDismiss,
}: {
  component: BundledComponent;
  onDismiss: () => void;
}): ReactNode {
  return (
    <Sheet label={component.name} height={680} onDismiss={onDismiss}>
      <View className="gap-0.5 border-b border-border px-4 pb-3">
        <Text role="heading" variant="header">
          {component.name}
        </Text>
        <Text variant="caption" color="muted">
          {component.authors}
        </Text>
      </View>
      <BottomSheetScrollView>
        <Text variant="caption" className="p-4">
          {LICENSE_TEXTS[component.license]}
        </Text>
      </BottomSheetScrollView>
    </Sheet>
  );
}
