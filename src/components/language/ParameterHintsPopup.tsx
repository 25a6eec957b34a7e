import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ExpandUpDownLine from 'react-native-remix-icon/src/icons/ExpandUpDownLine';
import type { SignatureHelp } from '@/api/tooling/language';
import { EditorPopup } from '../editor/EditorPopup';
import { Icon } from '../ui/Icon';
import { Text, TextSpan } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const MAX_HEIGHT = 84;

export function ParameterHintsPopup({
  offset,
  signatures,
  activeSignature,
}: SignatureHelp & { offset: number }): ReactNode {
  const { t } = useTranslation();
  const [chosenLabel, setChosenLabel] = useState<string>();
  const chosenIndex = signatures.findIndex(({ label }) => label === chosenLabel);
  const index = chosenIndex < 0 ? activeSignature : chosenIndex;
  const { label, parameters, activeParameter } = signatures[index];
  const [start, end] = parameters[activeParameter]?.label ?? [0, 0];
  const position = { number: index + 1, total: signatures.length };

  return (
    <EditorPopup offset={offset} side="above" maxHeight={MAX_HEIGHT}>
      <View className="flex-row items-center">
        <Text
          variant="codeCaption"
          color="muted"
          aria-live="polite"
          numberOfLines={3}
          className="shrink px-3 py-2"
        >
          {label.slice(0, start)}
          <TextSpan color="accent" className="font-mono-semibold">
            {label.slice(start, end)}
          </TextSpan>
          {label.slice(end)}
        </Text>
        {signatures.length > 1 && (
          <Touchable
            aria-label={t('language.nextOverload', position)}
            focusable={false}
            className="min-h-11 flex-row items-center gap-1 self-stretch border-l border-border px-2.5"
            onPress={() => setChosenLabel(signatures[(index + 1) % signatures.length].label)}
          >
            <Text variant="badge" color="muted">
              {t('language.overloadPosition', position)}
            </Text>
            <Icon icon={ExpandUpDownLine} size={14} />
          </Touchable>
        )}
      </View>
    </EditorPopup>
  );
}
