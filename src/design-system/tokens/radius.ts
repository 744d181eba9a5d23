export const radius = {
  badge: 8,
  control: 14,
  button: 16,
  card: 20,
  header: 22,
  floating: 24,
  sheet: 32,
  pill: 999,
} as const;
