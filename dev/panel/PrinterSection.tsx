import { Buffer } from 'buffer';
import { useEffect, useState, type ReactElement } from 'react';
import { Button, Image } from 'react-native';
import UPNG from 'upng-js';
import { decodeEscPos, type Printout } from '../fakes/decodeEscPos';
import type { FakePrinterTransport } from '../fakes/FakePrinterTransport';
import { PanelSection } from './PanelControls';

const BLACK_PIXEL = [0, 0, 0, 255];
const WHITE_PIXEL = [255, 255, 255, 255];

function convertToPngUri({ width, rows }: Printout): string {
  const pixels = new Uint8Array(rows.flat().flatMap(isBlack => (isBlack ? BLACK_PIXEL : WHITE_PIXEL)));
  return `data:image/png;base64,${Buffer.from(UPNG.encode([pixels.buffer], width, rows.length, 0)).toString('base64')}`;
}

/** Shows the last print job as the paper would. */
export function PrinterSection({ printerTransport }: { printerTransport: FakePrinterTransport }): ReactElement {
  const [isOff, setIsOff] = useState(printerTransport.failureCode !== undefined);
  const [paper, setPaper] = useState<{ uri: string; aspectRatio: number }>();

  useEffect(() => {
    printerTransport.onPrinted = bytes => {
      const printout = decodeEscPos(bytes);
      setPaper({ uri: convertToPngUri(printout), aspectRatio: printout.width / printout.rows.length });
    };
  }, [printerTransport]);

  function togglePower(): void {
    printerTransport.failureCode = isOff ? undefined : 'printer_unreachable';
    setIsOff(!isOff);
  }

  return (
    <PanelSection title="Printer">
      <Button title={isOff ? 'Turn the printer on' : 'Turn the printer off'} onPress={togglePower} />
      {paper && (
        <Image
          aria-label="Printout"
          source={{ uri: paper.uri }}
          style={{ aspectRatio: paper.aspectRatio, width: '100%' }}
        />
      )}
    </PanelSection>
  );
}
