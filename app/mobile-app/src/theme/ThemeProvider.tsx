import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { applyOpacity, type ColorScheme } from '@rambla/tokens';
import { TamaguiProvider } from '@tamagui/core';
import { tamaguiConfig } from './tamagui.config';
import { themes, type ThemeColors } from './themes';

const ColorSchemeContext = createContext<ColorScheme>('light');

export function ThemeProvider({ children }: Readonly<{ children: ReactNode }>): ReactElement {
  const colorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return (
    <ColorSchemeContext value={colorScheme}>
      <TamaguiProvider config={tamaguiConfig} defaultTheme={colorScheme}>
        {children}
      </TamaguiProvider>
    </ColorSchemeContext>
  );
}

export function useScheme(): ColorScheme {
  return useContext(ColorSchemeContext);
}

/** The `boxShadow` of something over the map. A shadow is invisible on a dark map; a ring is not. */
export function useFloatingShadow(): string {
  const { shadow, outline } = useColors();
  return useScheme() === 'dark'
    ? `0 0 0 1px ${applyOpacity(outline, 0.45)}, 0 2px 8px ${shadow}`
    : `0 2px 8px ${shadow}`;
}

/** Colour values for components that don't accept Tamagui tokens, such as SVG shapes. */
export function useColors(): ThemeColors {
  return themes[useScheme()];
}
