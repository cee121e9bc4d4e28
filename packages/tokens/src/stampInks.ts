import type { ColorScheme } from './colors';

const lightStampInks = {
  art: '#6b35b8',
  architecture: '#1a48a8',
  entertainment: '#0b6470',
  hunt: '#8a4e00',
};

export type StampKind = keyof typeof lightStampInks;

/** The colour of a trail theme or a hunt: its stamp, its route and its label. */
export const stampInks: Record<ColorScheme, Record<StampKind, string>> = {
  light: lightStampInks,
  dark: { art: '#c9abff', architecture: '#8db2ff', entertainment: '#62d6e0', hunt: '#fbbf24' },
};
