import type { ReactElement } from 'react';
import { CompletionActions } from '@/components/passport/CompletionActions';
import { CompletionStamp } from '@/components/passport/CompletionStamp';
import { Button, Card, Screen, ScreenScrollView, Text, XStack, YStack } from '@/components/ui';
import type { HuntPlay } from '@/hooks/useHuntPlay';
import { huntsStrings as strings } from '@/i18n/hunts.strings';

function ScoreTile({ label, value }: Readonly<{ label: string; value: number }>): ReactElement {
  return (
    <Card
      accessible
      aria-label={`${label}: ${value}`}
      role="group"
      flex={1}
      alignItems="center"
      testID="score-tile"
    >
      <Text variant="heading" color="accent">
        {value}
      </Text>
      <Text variant="meta" color="muted" align="center">
        {label}
      </Text>
    </Card>
  );
}

interface FinishViewProps {
  title: string;
  play: HuntPlay;
  onBack: () => void;
  onPassportPress: () => void;
  onHuntsPress: () => void;
}

export function FinishView({
  title,
  play,
  onBack,
  onPassportPress,
  onHuntsPress,
}: Readonly<FinishViewProps>): ReactElement {
  const { stampedAt, doneCount, hintsUsed } = play.summary;
  return (
    <Screen
      title={title}
      onBack={onBack}
      footer={
        <CompletionActions onStartAgain={play.startAgain} onPassportPress={onPassportPress} />
      }
      testID="hunt-screen"
    >
      <ScreenScrollView>
        <YStack flexGrow={1} justifyContent="center" gap="$xl">
          <CompletionStamp
            kind="hunt"
            stampedAt={stampedAt}
            size={196}
            title={strings.completedTitle}
            message={strings.getCompletedMessage(hintsUsed)}
          />
          <XStack gap="$md" alignItems="stretch">
            <ScoreTile label={strings.cluesSolved} value={doneCount} />
            <ScoreTile label={strings.hintsUsed} value={hintsUsed} />
          </XStack>
          <Button
            label={strings.moreHunts}
            icon="explore"
            variant="ghost"
            size="medium"
            onPress={onHuntsPress}
          />
        </YStack>
      </ScreenScrollView>
    </Screen>
  );
}
