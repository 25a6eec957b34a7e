import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { highlightCode } from '@/lib/editor/highlight/tokenize';
import { getLanguageForFile, type Language } from '@/lib/editor/languages';
import type { DiffLine } from '@/lib/git/repository';
import { getFileName } from '@/lib/paths';
import { applyAlpha } from '@/theme/palette';
import { usePalette } from '@/theme/usePalette';
import { CodeSpans } from '../editor/CodeSpans';
import { Text } from '../ui/Text';
import { SheetList } from './SheetList';

/** Lines wrap, and a generated file's single line would make one row many screens tall. */
const MAX_LINE_LENGTH = 2000;
const NO_BREAK_SPACE = '\u00a0';

const LINE_STYLES = {
  added: { sign: '+', color: 'success' },
  removed: { sign: '−', color: 'error' },
} as const;

export function DiffLines({ path, lines }: { path: string; lines: DiffLine[] }): ReactNode {
  const { t } = useTranslation();
  const language = getLanguageForFile(getFileName(path));
  const maxLineNumber = lines.reduce((max, { lineNumber }) => Math.max(max, lineNumber), 0);
  return (
    <SheetList
      data={lines}
      getItemType={({ kind }) => kind}
      renderItem={({ item }) =>
        item.kind === 'hunk' ? (
          <Text
            role="heading"
            variant="caption"
            color="muted"
            className="bg-background px-3 py-1.5"
          >
            {t('git.diff.hunk', { lineNumber: item.lineNumber })}
          </Text>
        ) : (
          <CodeLine line={item} language={language} digitCount={String(maxLineNumber).length} />
        )
      }
    />
  );
}

interface CodeLineProps {
  line: DiffLine;
  language: Language;
  digitCount: number;
}

function CodeLine({
  line: { kind, lineNumber, text },
  language,
  digitCount,
}: CodeLineProps): ReactNode {
  const palette = usePalette();
  const style = kind === 'added' || kind === 'removed' ? LINE_STYLES[kind] : null;
  const code = text.length > MAX_LINE_LENGTH ? `${text.slice(0, MAX_LINE_LENGTH)}…` : text;
  return (
    <View
      accessible
      className="flex-row gap-1.5 px-3 py-px"
      style={style && { backgroundColor: applyAlpha(palette[style.color], 0.12) }}
    >
      <Text variant="codeCaption" color="muted">
        {String(lineNumber).padStart(digitCount, NO_BREAK_SPACE)}
      </Text>
      <Text variant="codeCaption" color={style?.color}>
        {style?.sign ?? NO_BREAK_SPACE}
      </Text>
      <Text variant="codeCaption" className="flex-1">
        <CodeSpans spans={highlightCode(language, code.replaceAll('\t', '    '))} />
      </Text>
    </View>
  );
}
