import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { LineLabel } from '@/lib/editor/viewport/tile';
import { useViewportValue } from '../editorContext';

interface AccessibleLinesProps {
  labels: LineLabel[];
  onEditLine: (lineNumber: number) => void;
}

const MAX_SPOKEN_LENGTH = 500;

/** One invisible element per line, which a screen reader speaks and activates to edit the line. */
export function AccessibleLines({ labels, onEditLine }: AccessibleLinesProps): ReactNode {
  const { t } = useTranslation();
  const { doc, width, rowHeight } = useViewportValue(({ document, options }) => ({
    doc: document.state.doc,
    width: options.width,
    rowHeight: options.rowHeight,
  }));

  return labels.map(({ rowIndex, lineNumber, severity }) => {
    const text = doc.line(lineNumber).text.slice(0, MAX_SPOKEN_LENGTH).trim();
    const labelParts = [
      t('editor.line.title', { lineNumber }),
      ...(severity ? [t(`editor.line.${severity}`)] : []),
      text || t('editor.line.blank'),
    ];
    return (
      <View
        key={lineNumber}
        accessible
        aria-label={labelParts.join(', ')}
        accessibilityActions={[{ name: 'activate', label: t('editor.line.edit') }]}
        style={{ position: 'absolute', top: rowIndex * rowHeight, width, height: rowHeight }}
        onAccessibilityAction={() => onEditLine(lineNumber)}
      />
    );
  });
}
