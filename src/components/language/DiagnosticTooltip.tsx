import { useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import LightbulbLine from 'react-native-remix-icon/src/icons/LightbulbLine';
import { useBackHandler } from '@/hooks/useBackHandler';
import { useContainer } from '@/hooks/useContainer';
import { useAbortableQuery } from '@/hooks/useAbortableQuery';
import { describeDiagnostic } from '@/i18n/describeDiagnostic';
import type { Diagnostic } from '@/lib/diagnostics/diagnostic';
import { createCodeAssist } from '@/stores/language/codeAssist';
import { EditorPopup } from '../editor/EditorPopup';
import { playHaptic } from '../ui/haptics';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { SeverityIcon } from './SeverityIcon';
import { useProjectFix, type FixAction } from './useProjectFix';

export interface TooltipTarget {
  from: number;
  to: number;
  /** Not empty. */
  diagnostics: Diagnostic[];
}

/** The messages of the tapped squiggles, and their quick fixes. */
export function DiagnosticTooltip({
  from,
  to,
  diagnostics,
  onDismiss,
}: TooltipTarget & { onDismiss: () => void }): ReactNode {
  const { t } = useTranslation();
  const assist = useContainer().get(createCodeAssist);
  const { data: quickFixes = [] } = useAbortableQuery(
    useCallback(() => assist.fetchQuickFixes(from, to), [assist, from, to]),
  );
  const projectFix = useProjectFix(diagnostics[0]);
  useBackHandler(true, onDismiss);

  const fixes: FixAction[] = [
    ...(projectFix ? [projectFix] : []),
    ...quickFixes.map(({ id, name, apply }) => ({
      label: t(`assist.quickFixes.${id}`, { name }),
      onPress: apply,
    })),
  ];

  return (
    <EditorPopup offset={from}>
      <ScrollView role="tooltip" keyboardShouldPersistTaps="always">
        <View className="gap-2 px-3 py-2.5">
          {diagnostics.map((diagnostic, index) => (
            <View key={index} className="flex-row gap-2">
              <View className="pt-px">
                <SeverityIcon severity={diagnostic.severity} />
              </View>
              <Text role="alert" className="shrink">
                {describeDiagnostic(diagnostic)}
              </Text>
            </View>
          ))}
        </View>
        {fixes.map(({ label, onPress }) => (
          <Touchable
            key={label}
            focusable={false}
            className="min-h-11 flex-row items-center gap-2 border-t border-border px-3 py-2"
            onPress={() => {
              playHaptic('press');
              onDismiss();
              onPress();
            }}
          >
            <Icon icon={LightbulbLine} size={18} color="accent" />
            <Text variant="label" color="accent" className="shrink">
              {label}
            </Text>
          </Touchable>
        ))}
      </ScrollView>
    </EditorPopup>
  );
}
