import type { InvoiceStatus } from '@tiemloc/domain';
import Ban from 'lucide-react-native/icons/ban';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusPill, type IconComponent, type Tone } from '../../../design-system';

const appearances: Record<InvoiceStatus, { tone: Tone; icon: IconComponent }> = {
  draft: { tone: 'warning', icon: Pencil },
  pending: { tone: 'info', icon: Clock },
  issued: { tone: 'success', icon: BadgeCheck },
  rejected: { tone: 'danger', icon: CircleAlert },
  cancelled: { tone: 'neutral', icon: Ban },
};

export function InvoiceStatusPill({ status }: { status: InvoiceStatus }): ReactElement {
  const { t } = useTranslation();
  return <StatusPill {...appearances[status]} label={t(`invoices.statuses.${status}`)} />;
}
