import type { PayMethod } from '@tiemloc/domain';
import Banknote from 'lucide-react-native/icons/banknote';
import QrCode from 'lucide-react-native/icons/qr-code';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OptionCards } from '../../design-system';

interface PayMethodCardsProps {
  label: string;
  value: PayMethod;
  onChange: (payMethod: PayMethod) => void;
}

export function PayMethodCards(props: PayMethodCardsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <OptionCards
      {...props}
      options={[
        { value: 'cash', label: t('sales.payMethods.cash'), icon: Banknote },
        { value: 'transfer', label: t('sales.payMethods.transfer'), icon: QrCode },
      ]}
    />
  );
}
