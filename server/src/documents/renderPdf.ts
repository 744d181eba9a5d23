import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';

/** Relative to the server package. The fonts built into PDF readers lack Vietnamese letters. */
const FONT_PATHS = {
  regular: 'assets/fonts/BeVietnamPro-Medium.ttf',
  bold: 'assets/fonts/BeVietnamPro-Bold.ttf',
  italic: 'assets/fonts/BeVietnamPro-MediumItalic.ttf',
};

/** Renders an A4 document. `draw` selects the fonts `regular`, `bold` and `italic` by name. */
export async function renderPdf(
  title: string,
  draw: (document: PDFKit.PDFDocument) => void | Promise<void>,
): Promise<Buffer> {
  const document = new PDFDocument({ size: 'A4', margin: 40, font: FONT_PATHS.regular, info: { Title: title } });
  for (const [name, path] of Object.entries(FONT_PATHS)) {
    document.registerFont(name, path);
  }
  await draw(document);
  document.end();
  return buffer(document);
}
