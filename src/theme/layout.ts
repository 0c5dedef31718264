export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;

export const RADIUS = {
  tile: 12,
  button: 14,
  card: 16,
  sheet: 24,
  full: 999,
} as const;

export const SIZE = {
  iconTile: 40,
  touchTarget: 44,
  button: 52,
  tabBar: 56,
  row: 60,
} as const;
