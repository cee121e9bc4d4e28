import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatInTimeZone } from 'date-fns-tz/formatInTimeZone';
import type { ProgressSummary } from '@rambla/core';
import { spacing, type StampKind } from '@rambla/tokens';
import { Text, Touchable, XStack } from '@/components/ui';
import { useServices } from '@/hooks/useAppContext';
import { passportStrings } from '@/i18n/passport.strings';
import { Stamp } from './Stamp';

const TILT_DEGREES = [-8, 6, 4, -5, -3];

export interface PassportEntry {
  key: string;
  kind: StampKind;
  title: string;
  summary: ProgressSummary;
  onPress: () => void;
}

/** The stamps that the user has earned, oldest first. */
export function PassportPage({
  entries,
}: Readonly<{ entries: readonly PassportEntry[] }>): ReactElement {
  const { timeZone } = useServices().city;
  const stamps = entries
    .flatMap((entry) =>
      entry.summary.stampedAt ? [{ ...entry, stampedAt: entry.summary.stampedAt }] : [],
    )
    .sort((a, b) => Date.parse(a.stampedAt) - Date.parse(b.stampedAt));

  return (
    <XStack flexWrap="wrap" alignItems="flex-start" justifyContent="center" rowGap="$lg">
      {stamps.map(({ key, kind, title, stampedAt, onPress }, index) => (
        <Touchable
          key={key}
          accessibilityLabel={passportStrings.getStampLabel(
            title,
            formatInTimeZone(stampedAt, timeZone, 'd MMMM yyyy'),
          )}
          onPress={onPress}
          style={styles.slot}
          testID="passport-stamp"
        >
          <View
            style={{ transform: [{ rotate: `${TILT_DEGREES[index % TILT_DEGREES.length]}deg` }] }}
          >
            <Stamp kind={kind} size={120} stampedAt={stampedAt} />
          </View>
          <Text variant="meta" weight="bold" align="center">
            {title}
          </Text>
        </Touchable>
      ))}
    </XStack>
  );
}

const styles = StyleSheet.create({
  slot: { width: '50%', alignItems: 'center', gap: spacing.sm, paddingHorizontal: spacing.xs },
});
