import { useRef, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { radii } from '@rambla/tokens';
import { Reveal } from '@/components/ui';
import { useColors, useFloatingShadow } from '@/theme';

interface MapPanelProps {
  /** Called once: a later change of height must not move a camera that the user has moved. */
  onMeasure?: (height: number) => void;
  children: ReactNode;
}

/** A card above the map. It scrolls if enlarged text makes it taller than the available space. */
export function MapPanel({ onMeasure, children }: Readonly<MapPanelProps>): ReactElement {
  const backgroundColor = useColors().card;
  const boxShadow = useFloatingShadow();
  const isMeasured = useRef(false);
  return (
    <Reveal
      style={[styles.panel, { backgroundColor, boxShadow }]}
      onLayout={({ nativeEvent: { layout } }) => {
        if (isMeasured.current || layout.height === 0) return;
        isMeasured.current = true;
        onMeasure?.(layout.height);
      }}
    >
      <ScrollView alwaysBounceVertical={false} style={styles.panel}>
        {children}
      </ScrollView>
    </Reveal>
  );
}

const styles = StyleSheet.create({ panel: { flexShrink: 1, borderRadius: radii.card } });
