import { minStampsByTier, tiers } from '@tiemloc/domain';
import Award from 'lucide-react-native/icons/award';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, medalGradients, RowGroup, StatusPill } from '../../../design-system';
import { useShop } from '../../../hooks/useShop';
import { Medal } from './Medal';

export function TierList(): ReactElement {
  const { t } = useTranslation();
  const shop = useShop();
  return (
    <RowGroup title={t('rewards.tiersTitle')}>
      {tiers.map(tier => (
        <ListRow
          key={tier}
          leading={<Medal stops={medalGradients[tier]} icon={Award} size={44} />}
          title={t(`shop.tiers.${tier}`)}
          subtitle={t('rewards.fromStamps', { count: minStampsByTier[tier] })}
          trailing={tier === shop.tier && <StatusPill tone="success" label={t('rewards.currentTier')} />}
        />
      ))}
    </RowGroup>
  );
}
