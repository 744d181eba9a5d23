export const colors = {
  text: '#0F172A',
  muted: '#475569',
  accent: '#1E3A8A',
  fill: '#E9EFFC',
  red: '#B91C1C',
  green: '#047857',
};

export const BODY_FONT_SIZE = 9.5;

export function getContentBox({ page }: PDFKit.PDFDocument): { left: number; width: number } {
  return { left: page.margins.left, width: page.width - page.margins.left - page.margins.right };
}

/** Starts a new page unless `height` fits on this one. Returns whether it did. */
export function reserveHeight(pdf: PDFKit.PDFDocument, height: number): boolean {
  const needsPage = pdf.y + height > pdf.page.maxY();
  if (needsPage) {
    pdf.addPage();
  }
  return needsPage;
}

export function drawDivider(pdf: PDFKit.PDFDocument): void {
  const { left, width } = getContentBox(pdf);
  const y = pdf.y + 6;
  pdf
    .moveTo(left, y)
    .lineTo(left + width, y)
    .lineWidth(0.5)
    .stroke(colors.accent);
  pdf.y = y + 8;
}

export function drawField(pdf: PDFKit.PDFDocument, label: string, value: string | null, valueFont = 'regular'): void {
  if (value === null) {
    return;
  }
  const { left, width } = getContentBox(pdf);
  pdf.font('regular').fontSize(BODY_FONT_SIZE).fillColor(colors.muted);
  pdf.text(`${label}: `, left, pdf.y, { width, continued: true });
  pdf
    .font(valueFont)
    .fillColor(colors.text)
    .text(value.replace(/\p{Control}/gu, ' '));
  pdf.y += 3;
}
