export interface FileContent {
  /** With its extension, and without a directory. */
  name: string;
  mimeType: string;
  base64: string;
}

/** Opens the system's share sheet. Closing the sheet without choosing an app is not an error. */
export interface FileSharing {
  shareText(text: string): Promise<void>;
  shareFile(file: FileContent, message?: string): Promise<void>;
}
