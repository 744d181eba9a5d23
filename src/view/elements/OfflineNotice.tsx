import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { Notice } from '../../design-system';
import { selectIsOnline } from '../../shared/redux/device/deviceSlice';
import { useAppSelector } from '../../shared/redux/hooks';

export function OfflineNotice({ message }: { message: string }): ReactElement | null {
  return useAppSelector(selectIsOnline) ? null : <Notice tone="warning" icon={CloudOff} message={message} />;
}
