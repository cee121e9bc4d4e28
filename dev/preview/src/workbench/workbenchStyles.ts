import { fontSizes, palettes, radii, type ColorScheme } from '@rambla/tokens';
import { fontFamilies } from '@/theme';

export function createWorkbenchStyles(colorScheme: ColorScheme): string {
  const colors = palettes[colorScheme];
  return `
    .workbench {
      display: flex; flex: 1; gap: 24px; justify-content: center; align-items: center;
      padding: 0 16px; color-scheme: ${colorScheme}; background: ${colors.soft};
      color: ${colors.text}; font: ${fontSizes.meta}px/1.4 ${fontFamilies.medium}, sans-serif;
    }
    .workbench iframe {
      flex: none; width: 390px; height: min(844px, 100vh - 48px); border-radius: 44px;
      border: 10px solid ${palettes.dark.soft}; background: ${colors.background};
      box-shadow: 0 20px 60px ${colors.shadow};
    }
    .workbench aside {
      display: grid; gap: 12px; align-content: start; width: 290px;
      height: min(864px, 100vh - 28px); overflow-y: auto;
    }
    .workbench section {
      display: grid; gap: 10px; padding: 16px;
      border-radius: ${radii.card}px; background: ${colors.card};
    }
    .workbench :is(h1, h2) { margin: 0; font: ${fontSizes.title}px ${fontFamilies.bold}; }
    .workbench p { margin: 0; color: ${colors.muted}; overflow-wrap: anywhere; }
    .workbench label { display: flex; gap: 8px; align-items: center; justify-content: space-between; }
    .workbench :is(input, select, button) { font: inherit; accent-color: ${colors.primary}; }
    .workbench :is(select, input[type='number'], input[type='datetime-local']) {
      min-width: 0; max-width: 170px; padding: 5px 8px; color: inherit; background: ${colors.card};
      border: 1px solid ${colors.outline}; border-radius: 10px;
    }
    .workbench button {
      padding: 9px 14px; border: 0; border-radius: ${radii.pill}px; cursor: pointer;
      color: ${colors.accent}; background: ${colors.soft}; font-family: ${fontFamilies.bold};
    }
    .workbench button:disabled { opacity: 0.5; cursor: default; }
  `;
}
