import { fontSizes, radii, sizes, spacing } from '@rambla/tokens';
import { createFont, createTamagui } from '@tamagui/core';
import { fontFamilies } from './fonts';
import { themes } from './themes';

const size = { ...fontSizes, true: fontSizes.body };

export const tamaguiConfig = createTamagui({
  themes,
  tokens: {
    space: { ...spacing, true: spacing.lg },
    size: { ...sizes, true: sizes.touchTarget },
    // A theme colour named `card` hides the radius of that name, so the radius is `$panel`.
    radius: { ...radii, panel: radii.card, true: radii.card },
    zIndex: { true: 0 },
  },
  fonts: {
    body: createFont({ family: fontFamilies.regular, size }),
    medium: createFont({ family: fontFamilies.medium, size }),
    bold: createFont({ family: fontFamilies.bold, size }),
  },
  settings: {
    defaultFont: 'body',
    defaultPosition: 'relative',
    styleCompat: 'react-native',
    disableSSR: true,
  },
});

type AppTamaguiConfig = typeof tamaguiConfig;

declare module '@tamagui/core' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Module augmentation.
  interface TamaguiCustomConfig extends AppTamaguiConfig {}
}
