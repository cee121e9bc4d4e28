import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Coordinates } from '@rambla/core';
import { radii } from '@rambla/tokens';
import { Icon, Text, type IconName } from '@/components/ui';
import { useServices } from '@/hooks/useAppContext';
import { useColors } from '@/theme';
import { toLatLng } from './camera';

const VARIANTS = {
  default: { fill: 'primary', label: 'onPrimary', size: 30, zIndex: 2 },
  highlighted: { fill: 'primary', label: 'onPrimary', size: 40, zIndex: 3 },
  done: { fill: 'open', label: 'onStatus', size: 30, zIndex: 1 },
} as const;

export interface RoutePinProps {
  id: string;
  position: Coordinates;
  /** A stop number. Without it the pin shows `icon`. */
  label?: string;
  icon?: IconName;
  variant?: keyof typeof VARIANTS;
  onPress?: () => void;
}

export function RoutePin({
  id,
  position,
  label,
  icon = 'place',
  variant = 'default',
  onPress,
}: Readonly<RoutePinProps>): ReactElement {
  const { Marker } = useServices().map;
  const colors = useColors();
  const { fill, label: labelColor, size, zIndex } = VARIANTS[variant];
  const discStyle = {
    width: size,
    height: size,
    backgroundColor: colors[fill],
    borderColor: colors.onPrimary,
  };
  return (
    <Marker
      key={`${variant}-${label ?? icon}`}
      coordinate={toLatLng(position)}
      zIndex={zIndex}
      onPress={onPress}
      testID={`route-pin-${id}`}
    >
      <View collapsable={false} style={[styles.disc, discStyle]}>
        {label ? (
          <Text variant="meta" weight="bold" color={labelColor} allowFontScaling={false}>
            {label}
          </Text>
        ) : (
          <Icon name={icon} size={size / 2 + 2} color={labelColor} />
        )}
      </View>
    </Marker>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2.5,
    borderRadius: radii.pill,
  },
});
