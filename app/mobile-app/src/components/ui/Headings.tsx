import type { ReactElement, ReactNode } from 'react';
import { XStack, YStack } from './Stack';
import { Text } from './Text';

interface HeadingProps {
  title: string;
  subtitle?: string;
  trailing?: ReactNode;
}

/** A large heading; `subtitle` is its muted second phrase. */
export function PageHeading({ title, subtitle, trailing }: Readonly<HeadingProps>): ReactElement {
  return (
    <XStack gap="$md" alignItems="flex-start">
      <YStack flex={1}>
        <Text variant="heading" role="heading">
          {title}
          {subtitle ? (
            <Text variant="heading" color="muted" weight="medium">
              {`\n${subtitle}`}
            </Text>
          ) : null}
        </Text>
      </YStack>
      {trailing}
    </XStack>
  );
}

export function SectionHeading({
  title,
  subtitle,
  trailing,
}: Readonly<HeadingProps>): ReactElement {
  return (
    <XStack gap="$md">
      <YStack flex={1}>
        <Text variant="section" role="heading" aria-level={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="meta" color="muted">
            {subtitle}
          </Text>
        ) : null}
      </YStack>
      {trailing}
    </XStack>
  );
}
