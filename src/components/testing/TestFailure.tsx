import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ArrowRightSLine from 'react-native-remix-icon/src/icons/ArrowRightSLine';
import { useAppStore } from '@/hooks/useAppStore';
import { getFailureFrame, type TestNode } from '@/lib/testing/testTree';
import { createProjectsStore } from '@/stores/projectsStore';
import type { PaletteColor } from '@/theme/palette';
import { useStackFrameOpener } from '../processes/useStackFrameOpener';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

/** A failure's message, its expected and actual values, and a link to its line. */
export function TestFailure({ node }: { node: TestNode }): ReactNode {
  const { t } = useTranslation();
  const openStackFrame = useStackFrameOpener(
    useAppStore(createProjectsStore, (state) => state.activeProjectId),
  );
  const frame = getFailureFrame(node);
  const location = frame && `${frame.fileName}:${frame.line}`;

  return (
    <View className="mr-4 mb-2 ml-8 overflow-hidden rounded-lg border border-border bg-background">
      <View className="gap-1 px-3 py-2.5">
        {node.message ? (
          <Text selectable variant="code">
            {node.message}
          </Text>
        ) : null}
        <ComparedValue label={t('testing.expected')} value={node.expected} color="success" />
        <ComparedValue label={t('testing.actual')} value={node.actual} color="error" />
      </View>
      {frame && (
        <Touchable
          aria-label={t('testing.openFailure', { location })}
          className="min-h-11 flex-row items-center border-t border-border pr-2 pl-3"
          onPress={() => openStackFrame?.(frame)}
        >
          <Text
            variant="codeCaption"
            color="info"
            numberOfLines={1}
            ellipsizeMode="middle"
            className="flex-1"
          >
            {location}
          </Text>
          <Icon icon={ArrowRightSLine} size={18} />
        </Touchable>
      )}
    </View>
  );
}

interface ComparedValueProps {
  label: string;
  value: string | undefined;
  color: PaletteColor;
}

function ComparedValue({ label, value, color }: ComparedValueProps): ReactNode {
  if (value === undefined) return null;
  return (
    <View accessible className="flex-row items-baseline gap-2">
      <Text variant="caption" color="muted" className="min-w-16">
        {label}
      </Text>
      <Text selectable variant="code" color={color} className="flex-1">
        {quoteIfAmbiguous(value)}
      </Text>
    </View>
  );
}

/** Quotes make an empty value, and white space at a value's ends, visible. */
function quoteIfAmbiguous(value: string): string {
  return value === '' || value !== value.trim() ? JSON.stringify(value) : value;
}
