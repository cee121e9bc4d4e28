import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { radii } from '@rambla/tokens';
import { Reveal } from '@/components/ui';
import { useColors, useFloatingShadow } from '@/theme';

/** A card above the map. It scrolls if enlarged text makes it taller than the available space. */
export function MapPanel({ children }: Readonly<{ children: ReactNode }>): ReactElement {
  const backgroundColor = useColors().card;
  const boxShadow = useFloatingShadow();
  return (
    <Reveal style={[styles.panel, { backgroundColor, boxShadow }]}>
      <ScrollView alwaysBounceVertical={false} style={styles.panel}>
        {children}
      </ScrollView>
    </Reveal>
  );
}

const styles = StyleSheet.create({ panel: { flexShrink: 1, borderRadius: radii.card } });
