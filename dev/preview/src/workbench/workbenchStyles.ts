import { fontSizes, palettes, radii, type ColorScheme } from '@rambla/tokens';
import { fontFamilies } from '@/theme';

export function createWorkbenchStyles(colorScheme: ColorScheme): string {
  const colors = palettes[colorScheme];
  return `
    .workbench {
      display: flex; flex: 1; min-width: 0; gap: 24px; justify-content: center; align-items: center;
      padding: 0 16px; color-scheme: ${colorScheme}; background: ${colors.soft};
      color: ${colors.text}; font: ${fontSizes.meta}px/1.4 ${fontFamilies.medium}, sans-serif;
    }
    .workbench iframe {
      flex: none; width: 390px; height: min(816px, 100vh - 76px);
      box-sizing: content-box; padding-top: 28px; border-radius: 44px;
      border: 10px solid ${palettes.dark.soft}; background: ${colors.background};
      box-shadow: 0 0 0 1px ${colors.outline}, 0 20px 60px ${colors.shadow};
    }
    .workbench aside {
      display: grid; gap: 12px; align-content: start; width: 290px; min-width: 0;
      height: min(864px, 100vh - 28px); overflow-y: auto;
    }
    .workbench aside:first-of-type { min-width: 222px; }
    .workbench section {
      display: grid; gap: 10px; padding: 16px;
      border-radius: ${radii.card}px; background: ${colors.card};
    }
    .workbench :is(h1, h2) { margin: 0; font: ${fontSizes.title}px ${fontFamilies.bold}; }
    .workbench p { margin: 0; color: ${colors.muted}; overflow-wrap: anywhere; }
    .workbench label {
      display: flex; flex-wrap: wrap; gap: 4px 8px;
      align-items: center; justify-content: space-between;
    }
    .workbench :is(input, select, button) { font: inherit; accent-color: ${colors.primary}; }
    .workbench :is(select, input[type='number'], input[type='datetime-local']) {
      box-sizing: border-box; min-width: 0; max-width: 188px; padding: 5px 8px; color: inherit; background: ${colors.card};
      border: 1px solid ${colors.outline}; border-radius: 10px;
    }
    .workbench input[type='number'] { width: 120px; }
    .workbench button {
      padding: 9px 14px; border: 0; border-radius: ${radii.pill}px; cursor: pointer;
      color: ${colors.accent}; background: ${colors.soft}; font-family: ${fontFamilies.bold};
    }
    .workbench button:hover { filter: brightness(0.95); }
    .workbench article { display: grid; gap: 4px; }
  `;
}
