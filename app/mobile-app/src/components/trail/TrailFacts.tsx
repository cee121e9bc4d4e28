import type { ReactElement } from 'react';
import { formatDistance, formatWalkingTime, type Trail } from '@rambla/core';
import { Icon, Text, XStack, type IconName } from '@/components/ui';
import { trailsStrings } from '@/i18n/trails.strings';

export function getTrailFacts(trail: Trail): { icon: IconName; label: string }[] {
  return [
    { icon: 'place', label: trailsStrings.getStopCount(trail.stops.length) },
    { icon: 'route', label: formatDistance(trail.lengthMeters) },
    { icon: 'directions-walk', label: formatWalkingTime(trail.lengthMeters) },
  ];
}

export function TrailFacts({ trail }: Readonly<{ trail: Trail }>): ReactElement {
  return (
    <XStack columnGap="$lg" flexWrap="wrap">
      {getTrailFacts(trail).map(({ icon, label }) => (
        <XStack key={icon} gap="$xs">
          <Icon name={icon} size={16} color="muted" />
          <Text variant="meta" color="muted">
            {label}
          </Text>
        </XStack>
      ))}
    </XStack>
  );
}
