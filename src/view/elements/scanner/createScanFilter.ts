const ABSENCE_MS = 1000;

/**
 * The camera reports a barcode in every frame. The returned function accepts a barcode once, and again only after
 * it has been out of view for `ABSENCE_MS`, so holding an item in front of the camera counts it once.
 */
export function createScanFilter(): (barcode: string, nowMs: number) => boolean {
  const lastSeenMsByBarcode = new Map<string, number>();
  return (barcode, nowMs) => {
    const lastSeenMs = lastSeenMsByBarcode.get(barcode) ?? -Infinity;
    lastSeenMsByBarcode.set(barcode, nowMs);
    return nowMs - lastSeenMs >= ABSENCE_MS;
  };
}
