import { memo, type ReactElement } from 'react';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { toCityTime } from '@rambla/core';
import { Icon, Text, XStack, type StackProps } from '@/components/ui';
import { useServices } from '@/hooks/useAppContext';
import { useCityTimeSelector } from '@/hooks/useCityTime';
import { useContent } from '@/hooks/useContent';
import { useIsOnline } from '@/hooks/useIsOnline';
import { contentStrings } from '@/i18n/content.strings';

/** Renders nothing unless the device is offline or the last refresh failed. */
export const LastUpdatedLabel = memo(function LastUpdatedLabel(
  stackProps: Readonly<StackProps>,
): ReactElement | null {
  const { timeZone } = useServices().city;
  const isOnline = useIsOnline();
  const currentDate = useCityTimeSelector((cityTime) => cityTime.date);
  const refreshedAtMs = useContent((state) => state.refreshedAtMs);
  const hasRefreshFailed = useContent((state) => state.hasRefreshFailed);
  if (refreshedAtMs === null || (isOnline && !hasRefreshFailed)) return null;

  const { date, time } = toCityTime(new Date(refreshedAtMs), timeZone);
  const day = date === currentDate ? contentStrings.today : format(parseISO(date), 'd MMM');
  const reason = isOnline ? contentStrings.refreshFailed : contentStrings.offline;
  return (
    <XStack
      gap="$sm"
      paddingHorizontal="$md"
      paddingVertical={6}
      borderRadius="$input"
      justifyContent="center"
      backgroundColor="$soft"
      aria-live="polite"
      testID="last-updated"
      {...stackProps}
    >
      <Icon name="cloud-off" size={16} color="muted" />
      <Text variant="meta" color="muted" maxFontSizeMultiplier={1.4}>
        {`${reason} · ${contentStrings.getLastUpdated(day, time)}`}
      </Text>
    </XStack>
  );
});
