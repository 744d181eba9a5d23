import { memo, type ReactElement } from 'react';
import { QRCode } from 'react-qr-code';
import { paperColors } from '../../design-system';

/** Has no quiet zone, so its parent must add paper-colored padding. Memoized, because each render encodes `value`. */
export const QrCode = memo(function QrCode({ value, size }: { value: string; size: number }): ReactElement {
  return <QRCode value={value} size={size} level="M" fgColor={paperColors.ink} bgColor={paperColors.paper} />;
});
