import Signature from 'lucide-react-native/icons/signature';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconBadge, ListRow } from '../../../design-system';
import { selectToday } from '../../../shared/redux/device/deviceSlice';
import { useAppSelector } from '../../../shared/redux/hooks';
import { selectActiveSignature, selectLatestSignatureRequest } from '../../../shared/redux/invoices/invoiceSelectors';
import { getDisplayStatus, statusTones } from './signatureDisplay';

export function SignatureRow({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const today = useAppSelector(selectToday);
  const request = useAppSelector(state => selectActiveSignature(state) ?? selectLatestSignatureRequest(state));
  const status = request && getDisplayStatus(request, today);
  return (
    <ListRow
      leading={<IconBadge icon={Signature} tone={status && statusTones[status]} />}
      title={t('signature.title')}
      subtitle={status ? t(`signature.statuses.${status}`) : t('signature.none')}
      onPress={onPress}
    />
  );
}
