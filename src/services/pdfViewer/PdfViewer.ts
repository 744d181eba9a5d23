import type { ComponentType } from 'react';
import type { FileContent } from '../fileSharing/FileSharing';

export interface PdfViewerProps {
  file: FileContent;
  onError: (error: unknown) => void;
}

/** Fills its parent with the document's pages. */
export type PdfViewer = ComponentType<PdfViewerProps>;
