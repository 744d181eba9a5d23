/** QR codes and receipts are black on white in both themes, because scanners and thermal printers need that. */
export const paperColors = { paper: '#FFFFFF', ink: '#000000' } as const;

/** Each banknote's button resembles the color of the real note, keyed by its value in VND. */
export const banknoteColors = {
  light: {
    10_000: { fill: '#FAF0D2', border: '#EAD9A6', text: '#6B4E00' },
    20_000: { fill: '#DFECFD', border: '#BBD3F5', text: '#174A96' },
    50_000: { fill: '#FCE4EF', border: '#F2C0D8', text: '#9D174D' },
    100_000: { fill: '#E1F4E1', border: '#B9DFBC', text: '#17642A' },
    200_000: { fill: '#FDE5DA', border: '#F3C4AF', text: '#9A3412' },
    500_000: { fill: '#DAF2F5', border: '#ADDCE3', text: '#0B5C6B' },
  },
  dark: {
    10_000: { fill: '#332D1C', border: '#574A22', text: '#F5D87A' },
    20_000: { fill: '#14294D', border: '#24467D', text: '#93C5FD' },
    50_000: { fill: '#351F3B', border: '#5E2F59', text: '#F9A8D4' },
    100_000: { fill: '#14322B', border: '#205740', text: '#86EFAC' },
    200_000: { fill: '#3A2420', border: '#653828', text: '#FDBA8C' },
    500_000: { fill: '#0F3040', border: '#1A5366', text: '#7DDDEB' },
  },
} as const;
