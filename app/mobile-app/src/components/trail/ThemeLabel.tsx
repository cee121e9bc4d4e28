import type { ReactElement } from 'react';
import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import type { TrailTheme } from '@rambla/core';
import { STAMP_ICONS, useStampColors } from '@/components/passport/stampStyle';
import { Text, XStack } from '@/components/ui';
import { trailsStrings } from '@/i18n/trails.strings';

export function ThemeLabel({ theme }: Readonly<{ theme: TrailTheme }>): ReactElement {
  const { ink } = useStampColors(theme);
  return (
    <XStack gap={6}>
      <MaterialIcons aria-hidden name={STAMP_ICONS[theme]} size={16} color={ink} />
      <Text variant="meta" weight="bold" style={{ color: ink }}>
        {trailsStrings.themes[theme]}
      </Text>
    </XStack>
  );
}
