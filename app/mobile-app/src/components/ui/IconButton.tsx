import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, sizes } from '@rambla/tokens';
import { useColors, useFloatingShadow, type ColorName } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children' | 'style' | 'onPress'> {
  icon: IconName;
  onPress: () => void;
  color?: ColorName;
  /** `null` draws the icon without a disc. */
  fill?: ColorName | null;
  size?: number;
  /** Adds a shadow, for a button over a map or a picture. */
  isFloating?: boolean;
}

export function IconButton({
  icon,
  onPress,
  color = 'text',
  fill = 'card',
  size = sizes.roundButton,
  isFloating = false,
  ...touchableProps
}: Readonly<IconButtonProps>): ReactElement {
  const colors = useColors();
  const boxShadow = useFloatingShadow();
  return (
    <Touchable style={styles.target} onPress={() => onPress()} {...touchableProps}>
      <View
        style={[
          styles.disc,
          { width: size, height: size },
          fill && { backgroundColor: colors[fill] },
          isFloating && { boxShadow },
        ]}
      >
        <Icon name={icon} size={22} color={color} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
