import type { ReactElement } from 'react';
import type { HuntStep, HuntSummary } from '@rambla/core';
import { useStampColors } from '@/components/passport/stampStyle';
import { Card, Icon, Reveal, Text, XStack } from '@/components/ui';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import { useVoiceOverAnnouncement } from '@/hooks/useVoiceOverAnnouncement';
import { huntsStrings as strings } from '@/i18n/hunts.strings';
import { StepIndicator } from './StepIndicator';

interface ClueCardProps {
  step: HuntStep;
  summary: HuntSummary;
  hasJustSolved: boolean;
  /** Receives the hint's offset from the top of the card. */
  onHintLayout: (offsetY: number) => void;
}

export function ClueCard({
  step,
  summary,
  hasJustSolved,
  onHintLayout,
}: Readonly<ClueCardProps>): ReactElement {
  const isCompact = useIsCompactLayout();
  const { tint } = useStampColors('hunt');
  useVoiceOverAnnouncement(summary.isHintRevealed ? step.hint : undefined);
  return (
    <Card gap="$md" aria-live="polite" testID="clue-card">
      <XStack columnGap="$sm" justifyContent="space-between" flexWrap="wrap">
        <Text variant="meta" weight="bold" color="accent" role="heading" aria-level={2}>
          {strings.getCluePosition(summary.doneCount + 1, summary.totalCount)}
        </Text>
        {hasJustSolved && (
          <XStack gap="$xs" flexShrink={1}>
            <Icon name="check-circle" size={16} color="open" />
            <Text variant="meta" weight="bold" color="open">
              {strings.getSolvedLabel(summary.doneCount)}
            </Text>
          </XStack>
        )}
      </XStack>
      <StepIndicator summary={summary} />
      <Text variant="title" weight="medium">
        {step.clue}
      </Text>
      {summary.isHintRevealed && (
        <Reveal testID="hint" onLayout={({ nativeEvent }) => onHintLayout(nativeEvent.layout.y)}>
          <XStack
            gap="$sm"
            alignItems="flex-start"
            padding="$md"
            borderRadius="$tile"
            style={{ backgroundColor: tint }}
          >
            {!isCompact && <Icon name="lightbulb" color="reward" />}
            <Text>{step.hint}</Text>
          </XStack>
        </Reveal>
      )}
    </Card>
  );
}
