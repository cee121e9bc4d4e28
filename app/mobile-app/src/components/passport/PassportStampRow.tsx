import type { ReactElement } from 'react';
import type { StampRecord } from '@rambla/core';
import { Icon, Text, Touchable, XStack, YStack } from '@/components/ui';
import { useServices } from '@/hooks/useAppContext';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import { formatStampDate, passportStrings } from '@/i18n/passport.strings';
import { Stamp } from './Stamp';

interface PassportStampRowProps {
  stamp: StampRecord;
  onPress: () => void;
}

export function PassportStampRow({
  stamp,
  onPress,
}: Readonly<PassportStampRowProps>): ReactElement {
  const isCompact = useIsCompactLayout();
  const date = formatStampDate(stamp.stampedAt, useServices().city.timeZone);
  return (
    <Touchable
      isCard
      accessibilityLabel={passportStrings.getStampLabel(stamp.title, date)}
      onPress={onPress}
    >
      <XStack gap="$md" paddingHorizontal="$lg" paddingVertical="$sm">
        {!isCompact && <Stamp kind={stamp.kind} size={64} stampedAt={stamp.stampedAt} />}
        <YStack flex={1}>
          <Text weight="bold">{stamp.title}</Text>
          <Text variant="meta" color="muted">
            {date}
          </Text>
        </YStack>
        <Icon name="chevron-right" color="muted" />
      </XStack>
    </Touchable>
  );
}
