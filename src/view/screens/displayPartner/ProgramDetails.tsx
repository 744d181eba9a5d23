import BadgePercent from 'lucide-react-native/icons/badge-percent';
import Camera from 'lucide-react-native/icons/camera';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import Store from 'lucide-react-native/icons/store';
import Truck from 'lucide-react-native/icons/truck';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconBadge, ListRow, RowGroup } from '../../../design-system';

const benefits = [
  { name: 'allowance', icon: HandCoins, tone: 'success' },
  { name: 'fixtures', icon: Store, tone: 'info' },
  { name: 'offers', icon: BadgePercent, tone: 'warning' },
] as const;

const steps = [
  { name: 'apply', icon: Camera },
  { name: 'review', icon: ClipboardCheck },
  { name: 'install', icon: Truck },
] as const;

export function ProgramDetails(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <RowGroup title={t('displayPartner.benefitsTitle')}>
        {benefits.map(({ name, icon, tone }) => (
          <ListRow
            key={name}
            leading={<IconBadge icon={icon} tone={tone} />}
            title={t(`displayPartner.benefits.${name}.title`)}
            subtitle={t(`displayPartner.benefits.${name}.detail`)}
          />
        ))}
      </RowGroup>
      <RowGroup title={t('displayPartner.stepsTitle')}>
        {steps.map(({ name, icon }) => (
          <ListRow
            key={name}
            leading={<IconBadge icon={icon} isRound />}
            title={t(`displayPartner.steps.${name}.title`)}
            subtitle={t(`displayPartner.steps.${name}.detail`)}
          />
        ))}
      </RowGroup>
    </>
  );
}
