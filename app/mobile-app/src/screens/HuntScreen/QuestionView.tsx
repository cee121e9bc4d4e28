import { useState, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import type { HuntStep } from '@rambla/core';
import { spacing } from '@rambla/tokens';
import { AnswerChoice } from '@/components/hunt/AnswerChoice';
import { TreasureGem } from '@/components/hunt/TreasureGem';
import { useStampColors } from '@/components/passport/stampStyle';
import { FittedText, Reveal, Screen, ScreenScrollView, Text, YStack } from '@/components/ui';
import type { HuntPlay } from '@/hooks/useHuntPlay';
import { huntsStrings as strings } from '@/i18n/hunts.strings';

const CHOICE_LETTERS = 'ABCD';

interface QuestionViewProps {
  title: string;
  step: HuntStep;
  play: HuntPlay;
  onBack: () => void;
}

export function QuestionView({
  title,
  step,
  play,
  onBack,
}: Readonly<QuestionViewProps>): ReactElement {
  const [hasAnsweredWrongly, setHasAnsweredWrongly] = useState(false);
  const { tint } = useStampColors('hunt');
  const { doneCount, totalCount } = play.summary;
  const prompt = doneCount + 1 === totalCount ? strings.lastAnswerPrompt : strings.answerPrompt;

  function submitChoice(choiceIndex: number): boolean {
    const isCorrect = play.submitAnswer(step, choiceIndex);
    if (!isCorrect) setHasAnsweredWrongly(true);
    AccessibilityInfo.announceForAccessibility(isCorrect ? strings.correct : strings.wrongAnswer);
    return isCorrect;
  }

  return (
    <Screen title={title} onBack={onBack} testID="hunt-screen">
      <ScreenScrollView>
        <YStack
          gap="$sm"
          alignItems="center"
          paddingHorizontal="$lg"
          paddingVertical="$xl"
          borderRadius="$panel"
          style={{ backgroundColor: tint }}
        >
          <TreasureGem size={80} />
          <Text variant="meta" weight="bold" color="reward">
            {strings.getCluePosition(doneCount + 1, totalCount)}
          </Text>
          <FittedText variant="section" align="center" role="heading" aria-level={2}>
            {step.question}
          </FittedText>
        </YStack>
        <Reveal style={styles.choices}>
          {step.choices.map((choice, index) => (
            <AnswerChoice
              key={index}
              letter={CHOICE_LETTERS.charAt(index)}
              label={choice}
              onChoose={() => submitChoice(index)}
            />
          ))}
        </Reveal>
        <Text align="center" weight="medium" color={hasAnsweredWrongly ? 'closed' : 'muted'}>
          {hasAnsweredWrongly ? strings.wrongAnswer : prompt}
        </Text>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({ choices: { gap: spacing.sm } });
