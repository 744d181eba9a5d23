import { calculateTierProgress, formatInteger, getNextTier, minStampsByTier, type Tier } from '@tiemloc/domain';
import Award from 'lucide-react-native/icons/award';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, medalGradients, ProgressBar, Row, SummaryCard, Text } from '../../../design-system';
import { useShop } from '../../../hooks/useShop';
import { Medal } from './Medal';

export function TierSummary(): ReactElement {
  const { t } = useTranslation();
  const { tier, stampCount, lifetimeStamps } = useShop();
  const nextTier = getNextTier(lifetimeStamps);
  const progressText = nextTier
    ? t('rewards.toNextTier', { count: minStampsByTier[nextTier] - lifetimeStamps, tier: t(`shop.tiers.${nextTier}`) })
    : t('shop.highestTier');

  return (
    <SummaryCard>
      <Row>
        <Column fill>
          <Text variant="label" weight="bold" color="gold">
            {t(`shop.tierTitles.${tier}`)}
          </Text>
          <Text variant="display" color="onPrimary" maxFontSizeMultiplier={1.4}>
            {formatInteger(stampCount)}{' '}
            <Text variant="title" color="onPrimary" maxFontSizeMultiplier={1.4}>
              {t('rewards.stampUnit', { count: stampCount })}
            </Text>
          </Text>
        </Column>
        <Medal stops={medalGradients[tier]} icon={Award} size={68} />
      </Row>
      <Column gap="sm">
        <Text variant="label" color="onPrimary">
          {progressText}
        </Text>
        <ProgressBar label={progressText} fraction={calculateTierProgress(lifetimeStamps)} isOnNavy />
        <Row justify="space-between" wrap>
          <TierThreshold tier={tier} />
          {nextTier && <TierThreshold tier={nextTier} />}
        </Row>
      </Column>
    </SummaryCard>
  );
}

function TierThreshold({ tier }: { tier: Tier }): ReactElement {
  const { t } = useTranslation();
  return (
    <Text variant="small" color="onPrimaryMuted">
      {`${t(`shop.tiers.${tier}`)} · ${t('shop.stampCount', { count: minStampsByTier[tier] })}`}
    </Text>
  );
}
