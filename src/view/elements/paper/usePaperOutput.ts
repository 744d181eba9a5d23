import { useRef, useState, type RefObject } from 'react';
import type { LayoutChangeEvent, View } from 'react-native';
import { useDependencies } from '../../../hooks/useDependencies';
import type { Printer } from '../../../services/printer/PrinterTransport';
import { createReceiptPdf } from '../../../shared/receipt/createReceiptPdf';
import { encodeEscPosRaster } from '../../../shared/receipt/encodeEscPosRaster';
import { paperSizes } from '../../../shared/receipt/paperSizes';
import { useAppSelector } from '../../../shared/redux/hooks';
import { selectPrinterSettings } from '../../../shared/redux/printer/printerSlice';

const SHARED_IMAGE_WIDTH_PX = 768;

export interface PaperHandle {
  ref: RefObject<View | null>;
  onLayout: (event: LayoutChangeEvent) => void;
}

interface PaperOutput {
  /** Pass to the `Paper` that is captured. */
  paperHandle: PaperHandle;
  isLaidOut: boolean;
  print: (printer: Printer) => Promise<void>;
  shareImage: (baseName: string) => Promise<void>;
  sharePdf: (baseName: string) => Promise<void>;
}

/** Every output is a capture of the paper on screen, so the preview, the image, the PDF and the printout agree. */
export function usePaperOutput(): PaperOutput {
  const { fileSharing, printerTransport, viewCapture } = useDependencies();
  const { paperWidthMm } = useAppSelector(selectPrinterSettings);
  const ref = useRef<View>(null);
  const [aspectRatio, setAspectRatio] = useState<number>();

  function onLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (layout.height > 0) {
      setAspectRatio(layout.width / layout.height);
    }
  }

  function capturePaper(width: number): Promise<string> {
    if (!ref.current || aspectRatio === undefined) {
      throw new Error('capturePaper requires a Paper that has been laid out');
    }
    return viewCapture.capturePng(ref.current, { width, height: Math.round(width / aspectRatio) });
  }

  return {
    paperHandle: { ref, onLayout },
    isLaidOut: aspectRatio !== undefined,
    async print(printer) {
      const png = await capturePaper(paperSizes[paperWidthMm].dotCount);
      await printerTransport.send(printer.id, encodeEscPosRaster(png, paperWidthMm));
    },
    async shareImage(baseName) {
      const base64 = await capturePaper(SHARED_IMAGE_WIDTH_PX);
      await fileSharing.shareFile({ name: `${baseName}.png`, mimeType: 'image/png', base64 });
    },
    async sharePdf(baseName) {
      const base64 = createReceiptPdf(await capturePaper(SHARED_IMAGE_WIDTH_PX), paperWidthMm);
      await fileSharing.shareFile({ name: `${baseName}.pdf`, mimeType: 'application/pdf', base64 });
    },
  };
}
