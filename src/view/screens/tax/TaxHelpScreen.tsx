import { useNavigation } from '@react-navigation/native';
import { findYearRules, getYear, type TaxContext } from '@tiemloc/domain';
import Headset from 'lucide-react-native/icons/headset';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, SkeletonList, Text } from '../../../design-system';
import { useShop } from '../../../hooks/useShop';
import { useTaxRulesRefresh } from '../../../hooks/useTaxRulesRefresh';
import { selectToday } from '../../../shared/redux/device/deviceSlice';
import { useAppSelector } from '../../../shared/redux/hooks';
import { selectTaxContext } from '../../../shared/redux/tax/taxSelectors';
import { selectHasCompletedFirstSync } from '../../../shared/sync/syncSelectors';
import { ErrorState } from '../../elements/ErrorState';
import { Screen } from '../../elements/Screen';
import { ScreenContent } from '../../elements/ScreenContent';
import { ScreenHeader } from '../../elements/ScreenHeader';
import { SyncNotice } from '../../elements/SyncNotice';
import { DeadlineCard } from './DeadlineCard';
import { PackagesCard } from './PackagesCard';
import { PeriodCard } from './PeriodCard';
import { TaxSettingsGroup } from './TaxSettingsGroup';
import { ThresholdCard } from './ThresholdCard';
import { YearRevenueCard } from './YearRevenueCard';

export function TaxHelpScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { taxRegime } = useShop();
  const today = useAppSelector(selectToday);
  const context = useAppSelector(selectTaxContext);
  const hasCompletedFirstSync = useAppSelector(selectHasCompletedFirstSync);
  const { error, retry } = useTaxRulesRefresh();

  return (
    <Screen>
      <ScreenHeader
        title={t('tax.title')}
        subtitle={`${t(`tax.regimes.${taxRegime}`)} · ${getYear(today)}`}
        actions={
          <IconButton
            icon={Headset}
            label={t('tax.askSupport')}
            onPress={() => navigation.navigate('NewTicket', { subject: t('tax.questionSubject') })}
          />
        }
      />
      {!context && error ? (
        <ErrorState error={error} onRetry={retry} />
      ) : (
        <ScreenContent>
          <SyncNotice />
          {context && hasCompletedFirstSync ? <TaxSections context={context} /> : <SkeletonList />}
        </ScreenContent>
      )}
    </Screen>
  );
}

function TaxSections({ context }: { context: TaxContext }): ReactElement {
  const { t } = useTranslation();
  const yearRules = findYearRules(context.rules, getYear(context.today));
  return (
    <>
      {context.shop.taxRegime === 'household' && yearRules ? (
        <ThresholdCard context={context} thresholdVnd={yearRules.exemptThresholdVnd} />
      ) : (
        <YearRevenueCard context={context} />
      )}
      <DeadlineCard today={context.today} />
      <PeriodCard context={context} />
      <PackagesCard packages={context.rules.packages} />
      <TaxSettingsGroup context={context} />
      <Text variant="small" color="textTertiary" align="center">
        {t('tax.disclaimer')}
      </Text>
    </>
  );
}
