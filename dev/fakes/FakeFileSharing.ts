import type { FileContent, FileSharing } from '../../src/services/fileSharing/FileSharing';

export class FakeFileSharing implements FileSharing {
  readonly sharedTexts: string[] = [];
  readonly sharedFiles: FileContent[] = [];
  /** The preview downloads the file. */
  onFileShared?: (file: FileContent) => void;

  shareText(text: string): Promise<void> {
    this.sharedTexts.push(text);
    return Promise.resolve();
  }

  shareFile(file: FileContent, message?: string): Promise<void> {
    this.sharedFiles.push(file);
    this.onFileShared?.(file);
    return message === undefined ? Promise.resolve() : this.shareText(message);
  }
}
