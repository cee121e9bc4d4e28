import type { ReactElement } from 'react';
import { Icon, ProgressBar, Text, Touchable, XStack, YStack } from '@/components/ui';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import type { PassportEntry } from '@/hooks/usePassport';
import { passportStrings as strings } from '@/i18n/passport.strings';
import { Stamp } from './Stamp';

interface PassportProgressRowProps {
  entry: PassportEntry;
  onPress: () => void;
}

export function PassportProgressRow({
  entry,
  onPress,
}: Readonly<PassportProgressRowProps>): ReactElement {
  const isCompact = useIsCompactLayout();
  const { kind, title, summary } = entry;
  const formatProgress = kind === 'hunt' ? strings.getClueProgress : strings.getStopProgress;
  const progress = formatProgress(summary.doneCount, summary.totalCount);
  return (
    <Touchable
      isCard
      accessibilityLabel={`${title}, ${progress}`}
      onPress={onPress}
      testID="passport-progress"
    >
      <XStack gap="$md" paddingHorizontal="$lg" paddingVertical="$md">
        {!isCompact && <Stamp kind={kind} size={48} />}
        <YStack flex={1} gap="$xs">
          <Text weight="bold">{title}</Text>
          <ProgressBar
            accessibilityLabel={progress}
            fraction={summary.doneCount / summary.totalCount}
          />
          <Text variant="meta" color="muted">
            {[strings.kinds[kind], progress].join(isCompact ? '\n' : ' · ')}
          </Text>
        </YStack>
        <Icon name="chevron-right" color="muted" />
      </XStack>
    </Touchable>
  );
}
