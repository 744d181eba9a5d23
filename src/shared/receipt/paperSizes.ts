export const paperWidthsMm = [58, 80] as const;
export type PaperWidthMm = (typeof paperWidthsMm)[number];

interface PaperSize {
  /** The printable width at 203 dpi. */
  dotCount: number;
  /** The width at which the receipt is laid out on screen before it is scaled to `dotCount`. */
  layoutWidth: number;
}

export const paperSizes: Record<PaperWidthMm, PaperSize> = {
  58: { dotCount: 384, layoutWidth: 256 },
  80: { dotCount: 576, layoutWidth: 288 },
};
