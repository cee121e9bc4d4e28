import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import type { Tone } from '@/theme';
import { Icon, IconDisc, type IconName } from './Icon';
import { Card, XStack, YStack } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  /** Defaults to `title` and `subtitle`. */
  accessibilityLabel?: string;
  icon?: IconName;
  tone?: Tone;
  /** Replaces the chevron. It must not be a control if the row has `onPress`. */
  trailing?: ReactNode;
  onPress?: () => void;
  testID?: string;
}

export function ListRow({
  title,
  subtitle,
  accessibilityLabel = subtitle ? `${title}, ${subtitle}` : title,
  icon,
  tone = 'accent',
  trailing,
  onPress,
  testID,
}: Readonly<ListRowProps>): ReactElement {
  const isCompact = useIsCompactLayout();
  const content = (
    <XStack
      // A row without a control is read as one item.
      accessible={!onPress && !trailing}
      minHeight="$row"
      gap="$md"
      paddingHorizontal="$lg"
      paddingVertical="$md"
      testID={onPress ? undefined : testID}
    >
      {icon && !isCompact && <IconDisc name={icon} tone={tone} />}
      <YStack flex={1}>
        <Text weight="bold" color={tone === 'closed' ? 'closed' : 'text'}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="meta" color="muted">
            {subtitle}
          </Text>
        ) : null}
      </YStack>
      {trailing ?? (onPress && <Icon name="chevron-right" color="muted" />)}
    </XStack>
  );
  if (!onPress) return content;
  return (
    <Touchable
      isCard
      accessibilityLabel={accessibilityLabel}
      onPress={() => onPress()}
      testID={testID}
    >
      {content}
    </Touchable>
  );
}

export function Divider(): ReactElement {
  return <YStack height={1} marginHorizontal="$lg" backgroundColor="$soft" />;
}

/** A card that holds a few rows. Long lists use FlashList. */
export function RowGroup({ children }: Readonly<{ children: ReactNode }>): ReactElement {
  return (
    <Card padding={0} overflow="hidden">
      {Children.toArray(children).map((row, index) => (
        <Fragment key={(row as ReactElement).key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}
