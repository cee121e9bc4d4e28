import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import type { ColorScheme } from '@rambla/tokens';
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

/** Colour values for components that don't accept Tamagui tokens, such as SVG shapes. */
export function useColors(): ThemeColors {
  return themes[useScheme()];
}
