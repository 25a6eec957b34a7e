import { useLayoutEffect, useState, type ReactNode } from 'react';
import { PixelRatio, StyleSheet, Text, useWindowDimensions, View } from 'react-native';
import { useAppStore } from '@/hooks/useAppStore';
import type { EditorDocument } from '@/lib/editor/EditorDocument';
import { EditorViewport } from '@/lib/editor/viewport/EditorViewport';
import { createSettingsStore } from '@/stores/settingsStore';
import { codeFont } from './codeFont';

interface MeasuredViewport {
  viewport: EditorViewport;
  /** Invisible. It measures its parent, which must be the view that shows the text, and the font. */
  measurementView: ReactNode;
}

const ROW_HEIGHT_EM = 22 / 14;
/** IBM Plex Mono's advance, which applies until the sample has been measured. */
const CHARACTER_WIDTH_EM = 0.6;
const SAMPLE_TEXT = '0'.repeat(200);

/** Returns a viewport that follows `document`, the settings and the measured layout. */
export function useViewport(document: EditorDocument): MeasuredViewport {
  const settings = useAppStore(createSettingsStore, (state) => state.settings);
  const window = useWindowDimensions();
  const [size, setSize] = useState({ width: window.width, height: window.height });
  const [sample, setSample] = useState({ fontSize: 0, characterWidth: 0 });

  // Android rounds both sizes up to whole pixels, which would shift the text against the caret.
  const fontSize = PixelRatio.roundToNearestPixel(settings.fontSize * window.fontScale);
  const options = {
    ...size,
    fontSize,
    rowHeight: PixelRatio.roundToNearestPixel(fontSize * ROW_HEIGHT_EM),
    characterWidth:
      sample.fontSize === fontSize ? sample.characterWidth : fontSize * CHARACTER_WIDTH_EM,
    wordWrap: settings.wordWrap,
  };

  const [viewport] = useState(() => new EditorViewport(document, options));
  useLayoutEffect(() => document.setTabWidth(settings.tabWidth), [document, settings.tabWidth]);
  useLayoutEffect(() => viewport.attach(document), [viewport, document]);
  useLayoutEffect(() => viewport.setOptions(options));

  // A view on a covered screen can report a size of zero.
  const measurementView = (
    <View
      aria-hidden
      testID="editor-viewport"
      style={styles.container}
      onLayout={({ nativeEvent: { layout } }) => {
        if (layout.width > 0) setSize({ width: layout.width, height: layout.height });
      }}
    >
      <View style={[styles.sampleRow, { width: SAMPLE_TEXT.length * fontSize }]}>
        <Text
          key={fontSize}
          allowFontScaling={false}
          style={[codeFont, { fontSize }]}
          onLayout={({ nativeEvent: { layout } }) => {
            const characterWidth = layout.width / SAMPLE_TEXT.length;
            if (characterWidth > 0) setSample({ fontSize, characterWidth });
          }}
        >
          {SAMPLE_TEXT}
        </Text>
      </View>
    </View>
  );
  return { viewport, measurementView };
}

const styles = StyleSheet.create({
  container: { ...StyleSheet.absoluteFill, opacity: 0, overflow: 'hidden', pointerEvents: 'none' },
  sampleRow: { flexDirection: 'row' },
});
