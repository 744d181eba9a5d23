export const paperWidthsMm = [58, 80] as const;
export type PaperWidthMm = (typeof paperWidthsMm)[number];

interface PaperSize {
  /** The printable width at 203 dpi. */
  dotCount: number;
  /** The width in the printer's own font, from which the encoder derives the printable width. */
  columnCount: number;
  /** The width at which the receipt is laid out on screen before it is scaled to `dotCount`. */
  layoutWidth: number;
}

export const paperSizes: Record<PaperWidthMm, PaperSize> = {
  58: { dotCount: 384, columnCount: 32, layoutWidth: 256 },
  80: { dotCount: 576, columnCount: 48, layoutWidth: 288 },
};
