import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

interface ListLayerProps {
  isShown: boolean;
  children: ReactNode;
}

/**
 * Fills its parent. A hidden layer keeps its layout and its scroll offset, which `display: 'none'`
 * would reset, so showing it again renders nothing.
 */
export function ListLayer({ isShown, children }: Readonly<ListLayerProps>): ReactElement {
  return (
    <View
      aria-hidden={!isShown}
      collapsable={false}
      style={[StyleSheet.absoluteFill, { opacity: isShown ? 1 : 0 }, !isShown && styles.inert]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ inert: { pointerEvents: 'none' } });
