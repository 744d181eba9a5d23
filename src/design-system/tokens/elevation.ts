export const elevation = {
  card: { boxShadow: '0 2px 4px rgba(15, 23, 42, 0.04)' },
  summary: { boxShadow: '0 4px 10px rgba(15, 23, 42, 0.16)' },
  floating: { boxShadow: '0 8px 20px rgba(15, 23, 42, 0.15)' },
} as const;
