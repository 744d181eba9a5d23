import type { OrderStatus } from '@tiemloc/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusPill } from '../../../design-system';
import { statusAppearances } from './statusAppearances';

export function OrderStatusPill({ status }: { status: OrderStatus }): ReactElement {
  const { t } = useTranslation();
  const { tone, icon } = statusAppearances[status];
  return <StatusPill tone={tone} icon={icon} label={t(`orders.statuses.${status}`)} />;
}
