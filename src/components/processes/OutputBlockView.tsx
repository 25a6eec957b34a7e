import { memo, type ReactNode } from 'react';
import type { TextStyle } from 'react-native';
import type { AnsiColor, AnsiColorName } from '@/lib/processes/AnsiDecoder';
import type { OutputBlock, OutputSpan } from '@/lib/processes/OutputBuffer';
import { splitAtStackFrames, type StackFrame } from '@/lib/processes/stackFrames';
import { applyAlpha, type Palette, type PaletteColor } from '@/theme/palette';
import { fontFamilies } from '@/theme/tokens';
import { usePalette } from '@/theme/usePalette';
import { Text, TextSpan } from '../ui/Text';

const STREAM_COLORS: Record<OutputSpan['stream'], PaletteColor> = {
  stdout: 'foreground',
  stderr: 'error',
  stdin: 'success',
};

/** Theme colors, which stay readable on both the dark and the light background. */
const ANSI_COLORS: Record<AnsiColorName, PaletteColor> = {
  black: 'muted',
  red: 'error',
  green: 'success',
  yellow: 'warning',
  blue: 'info',
  magenta: 'annotation',
  cyan: 'cyan',
  white: 'foreground',
};

const BACKGROUND_OPACITY = 0.25;

interface OutputBlockViewProps {
  block: OutputBlock;
  /** Without it, stack frames are plain text. */
  onFramePress?: (frame: StackFrame) => void;
}

export const OutputBlockView = memo(function OutputBlockView({
  block: { spans },
  onFramePress,
}: OutputBlockViewProps): ReactNode {
  const palette = usePalette();
  return (
    <Text variant="code" className="px-4">
      {spans.map((span, index) => {
        // The next block starts on a new line without the line break.
        const text = index === spans.length - 1 ? span.text.replace(/\n$/, ' ') : span.text;
        return (
          <TextSpan key={index} style={getSpanStyle(span, palette)}>
            {renderText(text, onFramePress)}
          </TextSpan>
        );
      })}
    </Text>
  );
});

function renderText(text: string, onFramePress: OutputBlockViewProps['onFramePress']): ReactNode {
  if (!onFramePress) return compactFrames(text);
  return splitAtStackFrames(text).map(({ text: segmentText, frame }, index) =>
    frame ? (
      <TextSpan
        key={index}
        role="link"
        color="info"
        className="underline"
        onPress={() => onFramePress(frame)}
      >
        {segmentText}
      </TextSpan>
    ) : (
      compactFrames(segmentText)
    ),
  );
}

/** Narrows a stack frame's tab, and keeps a long frame from wrapping directly before or after `at`. */
function compactFrames(text: string): string {
  return text.replace(/^\t(at|\.\.\.) /gm, '\u00a0\u00a0$1\u00a0');
}

function getSpanStyle({ stream, style }: OutputSpan, palette: Palette): TextStyle {
  function resolveColor(color: AnsiColor, opacity: number): string {
    return 'rgb' in color ? color.rgb : applyAlpha(palette[ANSI_COLORS[color.name]], opacity);
  }

  return {
    color: style?.color ? resolveColor(style.color, 1) : palette[STREAM_COLORS[stream]],
    backgroundColor:
      style?.backgroundColor && resolveColor(style.backgroundColor, BACKGROUND_OPACITY),
    fontFamily: style?.isBold ? fontFamilies.monoSemibold : undefined,
    textDecorationLine: style?.isUnderlined ? 'underline' : undefined,
  };
}
