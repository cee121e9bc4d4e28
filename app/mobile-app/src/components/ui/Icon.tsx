import { memo, type ComponentProps, type ReactElement } from 'react';
import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import { sizes } from '@rambla/tokens';
import { useColors, type ColorName, type Tone } from '@/theme';
import { YStack } from './Stack';

export type IconName = ComponentProps<typeof MaterialIcons>['name'];

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the text or the label of the enclosing control carries the meaning. */
export const Icon = memo(function Icon({
  name,
  size = 20,
  color = 'text',
}: Readonly<IconProps>): ReactElement {
  return <MaterialIcons aria-hidden name={name} size={size} color={useColors()[color]} />;
});

interface IconDiscProps {
  name: IconName;
  tone?: Tone;
  size?: number;
}

export function IconDisc({
  name,
  tone = 'accent',
  size = sizes.iconDisc,
}: Readonly<IconDiscProps>): ReactElement {
  return (
    <YStack
      width={size}
      height={size}
      borderRadius="$pill"
      alignItems="center"
      justifyContent="center"
      backgroundColor={`$${tone}Tonal`}
    >
      <Icon name={name} size={Math.round(size * 0.55)} color={tone} />
    </YStack>
  );
}
