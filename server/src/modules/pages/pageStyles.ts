import {
  FONT_FAMILY,
  fontSizes,
  fontWeights,
  getTonalColor,
  palettes,
  radii,
  sizes,
  spacing,
  type Palette,
} from '@rambla/tokens';
import { Html } from '../../html/createHtml';

export function getFontFileName(weight: string): string {
  return `quicksand-latin-${weight}-normal.woff2`;
}

function declareFont(weight: string): string {
  return `@font-face { font-family: ${FONT_FAMILY}; font-weight: ${weight}; font-display: swap;
    src: url(/fonts/${getFontFileName(weight)}) }`;
}

function declareColors(palette: Palette): string {
  const colors = {
    ...palette,
    accentTint: getTonalColor(palette.accent),
    closedTint: getTonalColor(palette.closed),
    openTint: getTonalColor(palette.open),
  };
  const variables = Object.entries(colors).map(([name, color]) => `--${name}: ${color};`);
  return `:root { ${variables.join(' ')} }`;
}

const toRem = (pixels: number): string => `${pixels / 16}rem`;
const { xs, sm, md, lg, xl, xxl } = spacing;

export const PAGE_STYLES = new Html(`<style>
${Object.values(fontWeights).map(declareFont).join('\n')}
${declareColors(palettes.light)}
@media (prefers-color-scheme: dark) { ${declareColors(palettes.dark)} }
* { box-sizing: border-box; margin: 0 }
body { max-width: ${toRem(sizes.formColumn + 2 * lg)}; margin: auto; padding: ${xxl}px ${lg}px;
  display: grid; grid-template-columns: minmax(0, 1fr); gap: ${xl}px; overflow-wrap: anywhere;
  background: var(--background); color: var(--text);
  font: ${fontWeights.regular} ${toRem(fontSizes.body)}/1.5 ${FONT_FAMILY}, system-ui, sans-serif }
body.wide { max-width: ${toRem(720)} }
header { display: flex; align-items: center; gap: ${md}px; font-size: ${toRem(fontSizes.section)} }
header b + span, p, li, footer { color: var(--muted) }
main, form, .card { display: grid; grid-template-columns: minmax(0, 1fr); gap: ${lg}px }
h1 { font-size: min(${toRem(fontSizes.heading)}, 12vw); line-height: 1.2 }
h1 span { display: block; color: var(--muted) }
h2 { font-size: ${toRem(fontSizes.section)}; line-height: 1.3 }
h1, h2, b, a, label, .button { font-weight: ${fontWeights.bold} }
b { color: var(--text) }
a { color: var(--accent) }
ul { display: grid; gap: ${sm}px; padding-left: ${toRem(lg)} }
li::marker { color: var(--accent) }
footer { display: flex; flex-wrap: wrap; justify-content: center; column-gap: ${xl}px;
  font-size: ${toRem(fontSizes.meta)} }
footer a { color: inherit; line-height: ${sizes.touchTarget}px }
:focus-visible { outline: 2px solid var(--accent); outline-offset: 2px }
.card { padding: ${xl}px; border-radius: ${radii.card}px; background: var(--card) }
.disc { display: grid; place-items: center; width: ${sizes.control}px; height: ${sizes.control}px;
  border-radius: 50%; background: var(--accentTint); color: var(--accent) }
.disc.danger { background: var(--closedTint); color: var(--closed) }
.disc.success { background: var(--openTint); color: var(--open) }
.field { display: grid; gap: ${xs}px }
input { width: 100%; min-height: ${toRem(sizes.control)}; padding: 0 ${lg}px; color: inherit;
  border: 1px solid var(--outline); border-radius: ${radii.input}px; background: none;
  font: inherit; font-size: ${toRem(fontSizes.title)} }
input[aria-invalid=true] { border-color: var(--closed) }
.error { color: var(--closed); font-weight: ${fontWeights.medium} }
.button { display: grid; place-items: center; min-height: ${toRem(sizes.control)}; padding: ${sm}px ${lg}px;
  border: 0; border-radius: ${radii.pill}px; background: var(--primary); color: var(--onPrimary);
  font-family: inherit; font-size: inherit; text-decoration: none; cursor: pointer }
.button:hover { filter: brightness(1.08) }
.button:active { filter: brightness(0.92) }
.button.danger { background: var(--closed); color: var(--onStatus) }
.code { padding: ${md}px; border-radius: ${radii.tile}px; background: var(--soft); color: var(--text);
  font-size: ${toRem(fontSizes.heading)}; font-weight: ${fontWeights.bold}; letter-spacing: ${xs}px;
  text-align: center; user-select: all }
.centered { text-align: center }
</style>`);
