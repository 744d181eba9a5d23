import { useNavigation } from '@react-navigation/native';
import Info from 'lucide-react-native/icons/info';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconBadge, Notice, RowGroup, Sheet, SwitchRow } from '../../../design-system';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useShop } from '../../../hooks/useShop';
import { useAppDispatch } from '../../../shared/redux/hooks';
import { updateShop } from '../../../shared/redux/shop/shopOperations';
import { ErrorNotice } from '../../elements/ErrorNotice';
import { SignatureRow } from '../signature/SignatureRow';
import { useIssueGuard } from './useIssueGuard';

export function InvoiceSettingsSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const runIfIssuable = useIssueGuard(onClose);
  const shop = useShop();
  const update = useAsyncAction((autoIssuesInvoices: boolean) => dispatch(updateShop({ autoIssuesInvoices })));

  function openSignature(): void {
    onClose();
    navigation.navigate('Signature');
  }

  return (
    <Sheet title={t('invoices.settings.title')} onClose={onClose}>
      <RowGroup>
        <SignatureRow onPress={openSignature} />
        <SwitchRow
          leading={<IconBadge icon={Zap} tone="warning" />}
          title={t('invoices.settings.automatic')}
          subtitle={t('invoices.settings.automaticHint')}
          value={shop.autoIssuesInvoices}
          onChange={isOn => (isOn ? runIfIssuable(() => update.run(true)) : update.run(false))}
        />
      </RowGroup>
      <ErrorNotice message={update.errorMessage} />
      <Notice tone="info" icon={Info} message={t('invoices.settings.legalNote')} />
    </Sheet>
  );
}
