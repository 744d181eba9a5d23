import { createElement, type ReactElement } from 'react';
import type { PdfViewerProps } from '../../src/services/pdfViewer/PdfViewer';

/** The browser's own PDF viewer. */
export function FakePdfViewer({ file }: PdfViewerProps): ReactElement {
  return createElement('iframe', {
    'aria-label': file.name,
    src: `data:application/pdf;base64,${file.base64}#toolbar=0&navpanes=0&view=FitH`,
    style: { border: 0, flex: 1 },
  });
}
