export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 48 } as const;

export const sizes = { touchTarget: 48, control: 56, maxContentWidth: 720 } as const;
