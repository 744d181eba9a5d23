import { Unzip, UnzipInflate } from 'fflate';
import { splitBetweenTicks } from './splitBetweenTicks';
import { createTooLargeError } from './spreadsheetErrors';

/** Deflate expands a chunk about 1,000 times at most, which bounds the overshoot past the size limit. */
const CHUNK_BYTES = 8192;

/**
 * Inflates the archive's XML files into `output`, and returns a view of each by name. It counts the bytes as they are
 * inflated, because the sizes that an archive declares can be wrong.
 */
export async function extractXmlFiles(content: Buffer, output: ArrayBuffer): Promise<Record<string, Buffer>> {
  const xmlFiles: Record<string, Buffer> = {};
  const outputView = Buffer.from(output);
  let xmlBytes = 0;
  const archive = new Unzip(file => {
    if (!/\.(xml|rels)$/.test(file.name)) {
      return;
    }
    let fileBytes = 0;
    file.ondata = (error, chunk) => {
      if (error) {
        throw error;
      }
      if (xmlBytes + chunk.length > output.byteLength) {
        throw createTooLargeError(`The workbook expands to more than ${output.byteLength} bytes`);
      }
      outputView.set(chunk, xmlBytes);
      xmlBytes += chunk.length;
      fileBytes += chunk.length;
      xmlFiles[file.name] = outputView.subarray(xmlBytes - fileBytes, xmlBytes);
    };
    file.start();
  });
  archive.register(UnzipInflate);
  for await (const chunk of splitBetweenTicks(content, CHUNK_BYTES)) {
    archive.push(chunk);
  }
  archive.push(new Uint8Array(), true);
  return xmlFiles;
}
