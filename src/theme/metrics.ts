export const spacing = { xxs: 4, xs: 8, sm: 12, md: 16, lg: 20, xl: 24 } as const;

export const radii = { sm: 14, md: 16, lg: 18, xl: 22, pill: 999 } as const;

export const sizes = { control: 56, touchTarget: 48, iconTile: 42 } as const;

/** Values for the `boxShadow` style. */
export const shadows = {
  card: "0 6px 16px rgba(17, 26, 50, 0.07)",
  bar: "0 -4px 16px rgba(17, 26, 50, 0.06)",
  danger: "0 8px 18px rgba(200, 30, 30, 0.28)",
} as const;
