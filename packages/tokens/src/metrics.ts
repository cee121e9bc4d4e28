export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = { input: 14, tile: 16, card: 24, dialog: 28, pill: 999 } as const;

export const sizes = {
  chip: 36,
  iconDisc: 36,
  roundButton: 40,
  touchTarget: 44,
  control: 52,
  row: 60,
  tabBar: 64,
  formColumn: 420,
} as const;

export const motion = {
  controlPressScale: 0.96,
  cardPressScale: 0.985,
  revealDistance: 12,
  revealDurationMs: 240,
} as const;
