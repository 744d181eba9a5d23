import TicketPercent from 'lucide-react-native/icons/ticket-percent';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../design-system';
import { VoucherCodeSheet } from '../../elements/vouchers/VoucherCodeSheet';

export function VoucherCodeButton(): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button label={t('rewards.enterCode')} icon={TicketPercent} variant="outlined" onPress={() => setIsOpen(true)} />
      {isOpen && <VoucherCodeSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}
