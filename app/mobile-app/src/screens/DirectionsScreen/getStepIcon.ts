import type { Maneuver, RouteStep } from '@rambla/core';
import type { IconName } from '@/components/ui';

export const DESTINATION_ICON: IconName = 'flag';

const MANEUVER_ICONS: Record<Maneuver, IconName> = {
  depart: 'directions-walk',
  straight: 'straight',
  slightLeft: 'turn-slight-left',
  left: 'turn-left',
  sharpLeft: 'turn-sharp-left',
  slightRight: 'turn-slight-right',
  right: 'turn-right',
  sharpRight: 'turn-sharp-right',
};

export function getStepIcon({ kind, maneuver }: RouteStep): IconName {
  return kind === 'steps' ? 'stairs' : MANEUVER_ICONS[maneuver];
}
