import type { ReactNode } from 'react';
import { Text } from 'react-native';
import type { Span } from '@/lib/editor/highlight/tokenize';
import { usePalette } from '@/theme/usePalette';

/** The children of a `Text`, colored by token kind. */
export function CodeSpans({ spans }: { spans: Span[] }): ReactNode {
  const palette = usePalette();
  return spans.map(({ text, kind }, index) =>
    kind === null ? (
      text
    ) : (
      <Text key={index} style={{ color: palette[kind] }}>
        {text}
      </Text>
    ),
  );
}
