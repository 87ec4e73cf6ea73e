export const SPACING = {xs: 4, sm: 8, md: 12, lg: 16, xl: 24};

export const RADII = {tile: 8, control: 10, card: 12, sheet: 20, pill: 999};

export const SIZES = {
  touchTarget: 48,
  control: 50,
  pill: 34,
  header: 56,
  floatingButton: 56,
  cardGap: 10,
};

export const SHADOWS = {
  card: '0 1px 2px rgba(0, 0, 0, 0.1)',
  floating: '0 4px 12px rgba(0, 0, 0, 0.28)',
};

export const OPACITIES = {pressed: 0.6, disabled: 0.45};
