export const motion = {
  pressScale: 0.97,
  pressDurationMs: 120,
  entranceDurationMs: 240,
  entranceOffset: 12,
  sheetDurationMs: 200,
  pulseDurationMs: 800,
  spring: { damping: 22, stiffness: 260, mass: 0.8 },
} as const;
