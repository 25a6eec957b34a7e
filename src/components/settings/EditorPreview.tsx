import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { HighlightedCode } from '../editor/HighlightedCode';

const LINE_HEIGHT_RATIO = 22 / 14;

export function EditorPreview({
  fontSize,
  tabWidth,
}: {
  fontSize: number;
  tabWidth: number;
}): ReactNode {
  const { t } = useTranslation();
  const statement = `System.out.println("${t('settings.previewGreeting')}");`;
  const code = `for (int i = 0; i < 3; i++) {\n${' '.repeat(tabWidth)}${statement}\n}`;

  return (
    <View className="mx-4 mt-1 mb-2 overflow-hidden rounded-xl border border-border bg-card">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="px-4 py-3.5"
      >
        <HighlightedCode
          code={code}
          style={{ fontSize, lineHeight: Math.round(fontSize * LINE_HEIGHT_RATIO) }}
        />
      </ScrollView>
    </View>
  );
}
