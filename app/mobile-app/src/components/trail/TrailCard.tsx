import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@rambla/tokens';
import { Stamp } from '@/components/passport/Stamp';
import { Card, FittedText, Touchable, YStack } from '@/components/ui';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import type { TrailEntry } from '@/hooks/useProgress';
import { trailsStrings } from '@/i18n/trails.strings';
import { ThemeLabel } from './ThemeLabel';
import { getTrailFacts, TrailFacts } from './TrailFacts';
import { formatTrailProgress, TrailProgressLine } from './TrailProgressLine';
import { TrailSketch } from './TrailSketch';

interface TrailCardProps extends TrailEntry {
  onPress: (trailId: string) => void;
}

export function TrailCard({ trail, summary, onPress }: Readonly<TrailCardProps>): ReactElement {
  // An enlarged theme label needs the space below the sketch.
  const stampBottom = useIsCompactLayout() ? spacing.sm : -spacing.xxl;
  const facts = getTrailFacts(trail).map(({ label }) => label);
  const labels = [
    trail.title,
    trailsStrings.themes[trail.theme],
    ...facts,
    formatTrailProgress(summary),
  ];
  return (
    <Touchable
      isCard
      accessibilityLabel={labels.join(', ')}
      onPress={() => onPress(trail.id)}
      testID="trail-card"
    >
      <Card padding="$sm">
        <View>
          <TrailSketch trail={trail} visitedStopIds={summary.visitedStopIds} />
          {summary.stampedAt && (
            <View style={[styles.stamp, { bottom: stampBottom }]}>
              <Stamp kind={trail.theme} size={84} stampedAt={summary.stampedAt} />
            </View>
          )}
        </View>
        <YStack gap="$xs" padding="$sm" paddingTop="$md">
          <ThemeLabel theme={trail.theme} />
          <FittedText variant="section">{trail.title}</FittedText>
          <TrailFacts trail={trail} />
          <YStack marginTop="$xs">
            <TrailProgressLine summary={summary} />
          </YStack>
        </YStack>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  stamp: {
    position: 'absolute',
    right: spacing.sm,
    transform: [{ rotate: '10deg' }],
  },
});
