import { useNavigation } from '@react-navigation/native';
import { calculateTierProgress, getNextTier, minStampsByTier } from '@tiemloc/domain';
import Award from 'lucide-react-native/icons/award';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, ProgressBar, Text } from '../../../design-system';
import { useShop } from '../../../hooks/useShop';
import { HalfCard } from './HalfCard';

export function TierCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { tier, stampCount, lifetimeStamps } = useShop();
  const nextTier = getNextTier(lifetimeStamps);
  const progressText = nextTier
    ? t('shop.stampsToNextTier', {
        count: minStampsByTier[nextTier] - lifetimeStamps,
        tier: t(`shop.tiers.${nextTier}`),
      })
    : t('shop.highestTier');

  return (
    <HalfCard
      icon={Award}
      tone="primary"
      title={t(`shop.tierTitles.${tier}`)}
      subtitle={t('shop.stampCount', { count: stampCount })}
      onPress={() => navigation.navigate('Tabs', { screen: 'Rewards' })}
    >
      <Column gap="sm">
        <ProgressBar label={progressText} fraction={calculateTierProgress(lifetimeStamps)} />
        <Text variant="small" color="textSecondary">
          {progressText}
        </Text>
      </Column>
    </HalfCard>
  );
}
