import { useEffect, useRef, useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

interface TabStripProps {
  /** The accessible name. */
  label?: string;
  tabs: { key: string; content: ReactNode }[];
  activeKey: string | null;
  className?: string;
}

/** A scrolling row of tabs that underlines the active one and keeps it in view. */
export function TabStrip({ label, tabs, activeKey, className }: TabStripProps): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null);
  const [stripWidth, setStripWidth] = useState(0);
  const [tabWidths, setTabWidths] = useState<Partial<Record<string, number>>>({});
  const activeIndex = tabs.findIndex(({ key }) => key === activeKey);
  const widths = tabs.slice(0, activeIndex + 1).map(({ key }) => tabWidths[key] ?? 0);
  const activeCenter = widths.reduce((sum, width) => sum + width, 0) - (widths.at(-1) ?? 0) / 2;

  useEffect(() => {
    scrollViewRef.current?.scrollTo({ x: Math.max(activeCenter - stripWidth / 2, 0) });
  }, [activeCenter, stripWidth]);

  return (
    <View
      className={className}
      onLayout={({ nativeEvent }) => setStripWidth(nativeEvent.layout.width)}
    >
      <ScrollView
        ref={scrollViewRef}
        horizontal
        role="tablist"
        aria-label={label}
        keyboardShouldPersistTaps="always"
        showsHorizontalScrollIndicator={false}
      >
        {tabs.map(({ key, content }) => (
          <View
            key={key}
            className="flex-row"
            onLayout={({ nativeEvent: { layout } }) =>
              setTabWidths((previous) => ({ ...previous, [key]: layout.width }))
            }
          >
            {content}
            {key === activeKey && <View className="absolute inset-x-0 bottom-0 h-0.5 bg-primary" />}
          </View>
        ))}
      </ScrollView>
    </View>
  );
}
