import { Zip, ZipDeflate } from 'fflate';

/** Compresses each chunk as it arrives, so that only the compressed archive is held in memory. */
export class ZipArchive {
  private readonly compressedChunks: Uint8Array[] = [];
  private readonly zip = new Zip((error, chunk) => {
    if (error) {
      throw error;
    }
    this.compressedChunks.push(chunk);
  });

  async addFile(name: string, chunks: AsyncIterable<Buffer> | Iterable<Buffer>): Promise<void> {
    const file = new ZipDeflate(name);
    this.zip.add(file);
    for await (const chunk of chunks) {
      file.push(chunk);
    }
    file.push(new Uint8Array(), true);
  }

  finishArchive(): Buffer {
    this.zip.end();
    return Buffer.concat(this.compressedChunks);
  }
}
