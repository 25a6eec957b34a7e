import { useMemo, type ComponentProps, type ReactNode } from 'react';
import { highlightCode } from '@/lib/editor/highlight/tokenize';
import { LANGUAGES } from '@/lib/editor/languages';
import { Text } from '../ui/Text';
import { CodeSpans } from './CodeSpans';

interface HighlightedCodeProps extends Omit<ComponentProps<typeof Text>, 'children'> {
  code: string;
}

/** A Java snippet as static text, in the editor's colors. */
export function HighlightedCode({ code, ...textProps }: HighlightedCodeProps): ReactNode {
  const spans = useMemo(() => highlightCode(LANGUAGES.java, code), [code]);
  return (
    <Text variant="code" {...textProps}>
      <CodeSpans spans={spans} />
    </Text>
  );
}
