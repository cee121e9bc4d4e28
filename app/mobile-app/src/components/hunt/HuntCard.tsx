import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@rambla/tokens';
import { Stamp } from '@/components/passport/Stamp';
import {
  Badge,
  Card,
  CARD_INSET,
  FittedText,
  Text,
  Touchable,
  XStack,
  YStack,
} from '@/components/ui';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import type { HuntEntry } from '@/hooks/useProgress';
import { huntsStrings } from '@/i18n/hunts.strings';
import { passportStrings } from '@/i18n/passport.strings';
import { StepIndicator } from './StepIndicator';

const STAMP_SIZE = 88;

const STATE_BADGES = {
  notStarted: { tone: 'unknown' },
  inProgress: { tone: 'accent', icon: 'explore' },
  completed: { tone: 'reward', icon: 'check' },
} as const;

interface HuntCardProps extends HuntEntry {
  onPress: (huntId: string) => void;
}

export function HuntCard({ hunt, summary, onPress }: Readonly<HuntCardProps>): ReactElement {
  const isCompact = useIsCompactLayout();
  const { state, doneCount, totalCount, currentStep, stampedAt } = summary;
  const stateLabel = passportStrings.states[state];
  const clueLabel =
    state === 'inProgress'
      ? passportStrings.getClueProgress(doneCount, totalCount)
      : huntsStrings.getClueCount(totalCount);
  return (
    <Touchable
      isCard
      accessibilityLabel={`${hunt.title}, ${stateLabel}, ${clueLabel}`}
      onPress={() => onPress(hunt.id)}
      testID="hunt-card"
    >
      <Card gap="$md">
        <XStack gap="$lg" flexWrap="wrap">
          <View style={stampedAt ? styles.tilted : undefined}>
            <Stamp kind="hunt" size={STAMP_SIZE} stampedAt={stampedAt} />
          </View>
          <YStack flex={1} minWidth={isCompact ? '100%' : 0} gap="$sm">
            <FittedText
              variant="section"
              inset={CARD_INSET + (isCompact ? 0 : STAMP_SIZE + spacing.lg)}
            >
              {hunt.title}
            </FittedText>
            <XStack gap="$sm" flexWrap="wrap">
              <Badge label={stateLabel} {...STATE_BADGES[state]} />
              <Text variant="meta" color="muted">
                {clueLabel}
              </Text>
            </XStack>
          </YStack>
        </XStack>
        {currentStep && (
          <Text color="muted" numberOfLines={isCompact ? 3 : 2}>
            {`“${currentStep.clue}”`}
          </Text>
        )}
        {state === 'inProgress' && <StepIndicator summary={summary} />}
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({ tilted: { transform: [{ rotate: '-8deg' }] } });
