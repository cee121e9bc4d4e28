import type { ReactElement } from 'react';
import type { Tone } from '@/theme';
import { Icon, type IconName } from './Icon';
import { XStack } from './Stack';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  isFilled?: boolean;
}

export function Badge({
  label,
  tone = 'accent',
  icon,
  isFilled = false,
}: Readonly<BadgeProps>): ReactElement {
  // `unknown` on its tonal fill over the background has a contrast below 4.5.
  const tonalLabelColor = tone === 'unknown' ? 'muted' : tone;
  const labelColor = isFilled ? 'onStatus' : tonalLabelColor;
  return (
    <XStack
      alignSelf="flex-start"
      flexShrink={1}
      gap="$xs"
      paddingHorizontal={10}
      paddingVertical="$xs"
      borderRadius="$pill"
      backgroundColor={isFilled ? `$${tone}` : `$${tone}Tonal`}
    >
      {icon && <Icon name={icon} size={15} color={labelColor} />}
      <Text variant="meta" weight="bold" color={labelColor}>
        {label}
      </Text>
    </XStack>
  );
}
