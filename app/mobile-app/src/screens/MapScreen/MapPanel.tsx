import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { radii } from '@rambla/tokens';
import { Reveal } from '@/components/ui';
import { useColors, useFloatingShadow } from '@/theme';

interface MapPanelProps {
  onHeightChange?: (height: number) => void;
  children: ReactNode;
}

/** A card above the map. It scrolls if enlarged text makes it taller than the available space. */
export function MapPanel({ onHeightChange, children }: Readonly<MapPanelProps>): ReactElement {
  const backgroundColor = useColors().card;
  const boxShadow = useFloatingShadow();
  return (
    <Reveal
      style={[styles.panel, { backgroundColor, boxShadow }]}
      onLayout={({ nativeEvent: { layout } }) =>
        layout.height > 0 && onHeightChange?.(layout.height)
      }
    >
      <ScrollView alwaysBounceVertical={false} style={styles.panel}>
        {children}
      </ScrollView>
    </Reveal>
  );
}

const styles = StyleSheet.create({ panel: { flexShrink: 1, borderRadius: radii.card } });
