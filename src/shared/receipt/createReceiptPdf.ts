import { Buffer } from 'buffer';
import { deflate } from 'pako';
import { decodeGrayscalePng } from './decodeGrayscalePng';

const POINTS_PER_MM = 72 / 25.4;

// Every string in this module holds one byte per character, so its length is its byte count.

function formatStream(dictionaryEntries: string, content: string): string {
  return `<< ${dictionaryEntries} /Length ${content.length} >>\nstream\n${content}\nendstream`;
}

/** Numbers the objects from 1. The first must be the document catalog. */
function formatDocument(objects: string[]): string {
  let body = '%PDF-1.4\n%\xff\xff\xff\xff\n';
  let crossReferences = '0000000000 65535 f \n';
  objects.forEach((object, index) => {
    crossReferences += `${String(body.length).padStart(10, '0')} 00000 n \n`;
    body += `${index + 1} 0 obj\n${object}\nendobj\n`;
  });
  const entryCount = objects.length + 1;
  const trailer = `trailer\n<< /Size ${entryCount} /Root 1 0 R >>\nstartxref\n${body.length}\n%%EOF\n`;
  return `${body}xref\n0 ${entryCount}\n${crossReferences}${trailer}`;
}

/**
 * Returns a base64 PDF of one page, as wide as the paper and as tall as the image needs.
 * A PDF library would add about 1 MB to the app for these five objects.
 */
export function createReceiptPdf(pngBase64: string, paperWidthMm: number): string {
  const { width, height, pixels } = decodeGrayscalePng(pngBase64);
  const pageWidth = (paperWidthMm * POINTS_PER_MM).toFixed(2);
  const pageHeight = ((paperWidthMm * POINTS_PER_MM * height) / width).toFixed(2);
  const document = formatDocument([
    '<< /Type /Catalog /Pages 2 0 R >>',
    '<< /Type /Pages /Kids [3 0 R] /Count 1 >>',
    `<< /Type /Page /Parent 2 0 R /MediaBox [0 0 ${pageWidth} ${pageHeight}] /Contents 4 0 R /Resources << /XObject << /Receipt 5 0 R >> >> >>`,
    formatStream('', `${pageWidth} 0 0 ${pageHeight} 0 0 cm /Receipt Do`),
    formatStream(
      `/Subtype /Image /Width ${width} /Height ${height} /ColorSpace /DeviceGray /BitsPerComponent 8 /Filter /FlateDecode`,
      Buffer.from(deflate(pixels)).toString('latin1'),
    ),
  ]);
  return Buffer.from(document, 'latin1').toString('base64');
}
