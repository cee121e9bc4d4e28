import type { ReactElement } from 'react';
import { formatDistance, type Trail, type TrailSummary } from '@rambla/core';
import { spacing } from '@rambla/tokens';
import { LocationNotice } from '@/components/location/LocationNotice';
import { CompletionStamp } from '@/components/passport/CompletionStamp';
import { ThemeLabel } from '@/components/trail/ThemeLabel';
import { TrailFacts } from '@/components/trail/TrailFacts';
import { TrailProgressLine } from '@/components/trail/TrailProgressLine';
import { Card, FittedText, Text, YStack } from '@/components/ui';
import type { UserLocation } from '@/hooks/useLocation';
import { trailsStrings as strings } from '@/i18n/trails.strings';

interface TrailIntroductionProps {
  trail: Trail;
  summary: TrailSummary;
  location: UserLocation;
}

export function TrailIntroduction({
  trail,
  summary,
  location,
}: Readonly<TrailIntroductionProps>): ReactElement {
  const { state, stampedAt } = summary;
  return (
    <YStack gap="$md" paddingBottom="$lg">
      <YStack gap="$xs">
        <ThemeLabel theme={trail.theme} />
        <FittedText variant="heading" inset={2 * spacing.lg} role="heading">
          {trail.title}
        </FittedText>
        <TrailFacts trail={trail} />
      </YStack>
      {state === 'notStarted' && trail.description ? <Text>{trail.description}</Text> : null}
      {state === 'inProgress' && (
        <>
          <TrailProgressLine summary={summary} />
          <LocationNotice location={location} purpose="trail" />
        </>
      )}
      {state === 'completed' && (
        <Card>
          <CompletionStamp
            kind={trail.theme}
            stampedAt={stampedAt}
            size={128}
            title={strings.completedTitle}
            message={strings.getCompletedMessage(formatDistance(trail.lengthMeters))}
          />
        </Card>
      )}
    </YStack>
  );
}
