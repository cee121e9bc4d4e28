import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii } from '@rambla/tokens';
import { Icon } from '@/components/ui';
import { useColors } from '@/theme';

/** A tag on the top right corner of its parent. The parent's label must mention the offer. */
export function OfferBadge(): ReactElement {
  const colors = useColors();
  return (
    <View
      style={[styles.badge, { backgroundColor: colors.reward, borderColor: colors.card }]}
      testID="offer-badge"
    >
      <Icon name="local-offer" size={12} color="onStatus" />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: -6,
    right: -6,
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radii.pill,
  },
});
