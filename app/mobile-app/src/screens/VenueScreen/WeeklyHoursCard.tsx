import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { getOverrideStatus, getWeeklyHours, type Venue } from '@rambla/core';
import { Banner, Card, SectionHeading, Text, XStack, YStack } from '@/components/ui';
import { useCityTime } from '@/hooks/useCityTime';
import { formatDayPeriods, formatStatus, statusStrings } from '@/i18n/status.strings';
import { venueStrings } from '@/i18n/venue.strings';

interface DayRowProps {
  day: number;
  lines: string[];
  isToday: boolean;
  isClosed: boolean;
}

function DayRow({ day, lines, isToday, isClosed }: Readonly<DayRowProps>): ReactElement {
  const dayName = statusStrings.dayNames[day];
  const defaultColor = isClosed ? 'muted' : 'text';
  const color = isToday ? 'accent' : defaultColor;
  const weight = isToday ? 'bold' : 'medium';
  return (
    <XStack
      accessible
      alignItems="flex-start"
      flexWrap="wrap"
      justifyContent="space-between"
      columnGap="$md"
      paddingHorizontal="$md"
      paddingVertical={10}
      borderRadius="$tile"
      backgroundColor={isToday ? '$accentTonal' : undefined}
      testID={isToday ? 'hours-today' : 'hours-day'}
    >
      <Text color={color} weight={weight}>
        {isToday ? `${dayName} · ${venueStrings.today}` : dayName}
      </Text>
      <Text color={color} weight={weight} align="right" style={styles.periods}>
        {lines.join('\n')}
      </Text>
    </XStack>
  );
}

export function WeeklyHoursCard({ venue }: Readonly<{ venue: Venue }>): ReactElement {
  const cityTime = useCityTime();
  const overrideStatus = getOverrideStatus(venue, cityTime.date);
  const overrideLines = overrideStatus && [
    formatStatus({ kind: 'override', status: overrideStatus }).headline,
  ];
  return (
    <YStack gap="$md">
      <SectionHeading title={venueStrings.hoursTitle} />
      {venue.openingHours.length === 0 ? (
        <Banner
          icon="schedule"
          tone="unknown"
          title={venueStrings.noHoursTitle}
          message={venueStrings.noHoursMessage}
        />
      ) : (
        <Card padding="$sm" testID="weekly-hours">
          {getWeeklyHours(venue.openingHours).map(({ day, periods }) => {
            const isToday = day === cityTime.day;
            return (
              <DayRow
                key={day}
                day={day}
                lines={isToday && overrideLines ? overrideLines : formatDayPeriods(periods)}
                isToday={isToday}
                isClosed={periods.length === 0}
              />
            );
          })}
        </Card>
      )}
    </YStack>
  );
}

const styles = StyleSheet.create({ periods: { flexGrow: 1 } });
