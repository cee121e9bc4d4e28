import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { StampRecord } from '@rambla/core';
import { spacing } from '@rambla/tokens';
import { Text, Touchable, XStack } from '@/components/ui';
import { useServices } from '@/hooks/useAppContext';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import { formatStampDate, passportStrings } from '@/i18n/passport.strings';
import { Stamp } from './Stamp';

const TILT_DEGREES = [-8, 6, 4, -5, -3];

interface PassportPageProps {
  stamps: readonly StampRecord[];
  onPress: (stamp: StampRecord) => void;
}

export function PassportPage({ stamps, onPress }: Readonly<PassportPageProps>): ReactElement {
  const { timeZone } = useServices().city;
  const slotWidth = useIsCompactLayout() ? '100%' : '50%';
  return (
    <XStack flexWrap="wrap" alignItems="flex-start" justifyContent="center" rowGap="$lg">
      {stamps.map((stamp, index) => (
        <Touchable
          key={`${stamp.kind}-${stamp.id}`}
          accessibilityLabel={passportStrings.getStampLabel(
            stamp.title,
            formatStampDate(stamp.stampedAt, timeZone),
          )}
          onPress={() => onPress(stamp)}
          style={[styles.slot, { width: slotWidth }]}
          testID="passport-stamp"
        >
          <View
            style={{ transform: [{ rotate: `${TILT_DEGREES[index % TILT_DEGREES.length]}deg` }] }}
          >
            <Stamp kind={stamp.kind} size={120} stampedAt={stamp.stampedAt} />
          </View>
          <Text variant="meta" weight="bold" align="center">
            {stamp.title}
          </Text>
        </Touchable>
      ))}
    </XStack>
  );
}

const styles = StyleSheet.create({
  slot: { alignItems: 'center', gap: spacing.sm, paddingHorizontal: spacing.xs },
});
