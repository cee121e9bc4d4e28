import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '@rambla/tokens';
import { Text } from '@/components/ui';
import { useColors } from '@/theme';

const ROAD_WIDTH = 24;

interface RoadSegmentProps {
  buildingNumber: string | undefined;
  isFirst: boolean;
  isLast: boolean;
}

/** One row's length of the street, with the building number on a plate between two lane marks. */
export const RoadSegment = memo(function RoadSegment({
  buildingNumber,
  isFirst,
  isLast,
}: Readonly<RoadSegmentProps>): ReactElement {
  const colors = useColors();
  const laneMark = <View style={[styles.laneMark, { backgroundColor: colors.outline }]} />;
  return (
    <View aria-hidden style={styles.segment}>
      <View
        style={[
          styles.road,
          { backgroundColor: colors.accentTonal },
          isFirst && styles.roadStart,
          isLast && styles.roadEnd,
        ]}
      />
      {laneMark}
      {buildingNumber ? (
        <View style={[styles.plate, { backgroundColor: colors.primary }]}>
          <Text
            variant="meta"
            weight="bold"
            color="onPrimary"
            align="center"
            allowFontScaling={false}
            testID="building-number"
          >
            {buildingNumber}
          </Text>
        </View>
      ) : (
        <View style={[styles.dot, { backgroundColor: colors.outline }]} />
      )}
      {laneMark}
    </View>
  );
});

const styles = StyleSheet.create({
  segment: {
    width: 46,
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingVertical: 6,
    gap: spacing.sm,
  },
  road: { position: 'absolute', top: 0, bottom: 0, width: ROAD_WIDTH },
  roadStart: { borderTopLeftRadius: ROAD_WIDTH / 2, borderTopRightRadius: ROAD_WIDTH / 2 },
  roadEnd: { borderBottomLeftRadius: ROAD_WIDTH / 2, borderBottomRightRadius: ROAD_WIDTH / 2 },
  laneMark: { flex: 1, width: 2, opacity: 0.6, borderRadius: radii.pill },
  plate: {
    alignSelf: 'stretch',
    marginHorizontal: -2,
    paddingVertical: spacing.xs,
    borderRadius: spacing.sm,
  },
  dot: { width: 10, height: 10, marginVertical: spacing.sm, borderRadius: radii.pill },
});
