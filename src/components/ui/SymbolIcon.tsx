import type { ReactNode } from 'react';
import { View } from 'react-native';
import { usePalette } from '@/theme/usePalette';
import { Text } from './Text';

const SYMBOL_MARKS = {
  class: { letter: 'C', color: 'info' },
  interface: { letter: 'I', color: 'success' },
  enum: { letter: 'E', color: 'type' },
  record: { letter: 'R', color: 'number' },
  annotation: { letter: '@', color: 'annotation' },
  typeParameter: { letter: 'T', color: 'type' },
  method: { letter: 'm', color: 'method' },
  constructor: { letter: 'm', color: 'method' },
  field: { letter: 'f', color: 'number' },
  variable: { letter: 'v', color: 'number' },
  constant: { letter: 'c', color: 'number' },
  package: { letter: 'p', color: 'muted' },
  keyword: { letter: 'k', color: 'keyword' },
  snippet: { letter: 't', color: 'muted' },
} as const;

export type SymbolKind = keyof typeof SYMBOL_MARKS;

/** A boxed letter that stands for a kind of Java declaration. */
export function SymbolIcon({ kind }: { kind: SymbolKind }): ReactNode {
  const { letter, color } = SYMBOL_MARKS[kind];
  return (
    <View
      aria-hidden
      className="size-[18px] items-center justify-center rounded-[5px] border"
      style={{ borderColor: usePalette()[color] }}
    >
      <Text
        allowFontScaling={false}
        color={color}
        className="font-mono-semibold text-[11px] leading-[14px]"
      >
        {letter}
      </Text>
    </View>
  );
}
