import { getNextTier, minStampsByTier } from '@tiemloc/domain';
import Award from 'lucide-react-native/icons/award';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, ProgressBar, Text } from '../../../design-system';
import { useShop } from '../../../hooks/useShop';
import { HalfCard } from './HalfCard';

export function TierCard(): ReactElement {
  const { t } = useTranslation();
  const { tier, stampCount, lifetimeStamps } = useShop();
  const nextTier = getNextTier(lifetimeStamps);
  const progressText = nextTier
    ? t('shop.stampsToNextTier', {
        count: minStampsByTier[nextTier] - lifetimeStamps,
        tier: t(`shop.tiers.${nextTier}`),
      })
    : t('shop.highestTier');
  const fraction = nextTier
    ? (lifetimeStamps - minStampsByTier[tier]) / (minStampsByTier[nextTier] - minStampsByTier[tier])
    : 1;

  return (
    <HalfCard
      icon={Award}
      tone="primary"
      title={t(`shop.tierTitles.${tier}`)}
      subtitle={t('shop.stampCount', { count: stampCount })}
    >
      <Column gap="sm">
        <ProgressBar label={progressText} fraction={fraction} />
        <Text variant="small" color="textSecondary">
          {progressText}
        </Text>
      </Column>
    </HalfCard>
  );
}
