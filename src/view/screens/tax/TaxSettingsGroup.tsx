import { activityGroups, formatVnd, getYear, sumPeriodRevenue, taxRegimes, type TaxContext } from '@tiemloc/domain';
import Coins from 'lucide-react-native/icons/coins';
import Store from 'lucide-react-native/icons/store';
import Tags from 'lucide-react-native/icons/tags';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconBadge, ListRow, RowGroup, useIsLargeText, useToast } from '../../../design-system';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import type { ShopUpdate } from '../../../shared/api/generated';
import { useAppDispatch } from '../../../shared/redux/hooks';
import { updateShop } from '../../../shared/redux/shop/shopOperations';
import { OptionSheet } from '../../elements/OptionSheet';
import { OutsideRevenueSheet } from './OutsideRevenueSheet';

export function TaxSettingsGroup({ context }: { context: TaxContext }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [openSheet, setOpenSheet] = useState<'regime' | 'activityGroup' | 'outsideRevenue'>();
  const isLargeText = useIsLargeText();
  const { taxRegime, activityGroup } = context.shop;
  const { outsideVnd } = sumPeriodRevenue(context.totalsByQuarter, String(getYear(context.today)));
  const closeSheet = (): void => setOpenSheet(undefined);
  const save = useAsyncAction(async (shopUpdate: ShopUpdate) => {
    await dispatch(updateShop(shopUpdate));
    closeSheet();
  }, useToast());

  return (
    <>
      <RowGroup title={t('tax.settingsTitle')}>
        <ListRow
          leading={!isLargeText && <IconBadge icon={Store} />}
          title={t('tax.regime')}
          subtitle={t(`tax.regimes.${taxRegime}`)}
          onPress={() => setOpenSheet('regime')}
        />
        {taxRegime === 'household' && (
          <ListRow
            leading={!isLargeText && <IconBadge icon={Tags} tone="success" />}
            title={t('tax.activityGroup')}
            subtitle={t(`tax.activityGroups.${activityGroup}`)}
            onPress={() => setOpenSheet('activityGroup')}
          />
        )}
        <ListRow
          leading={!isLargeText && <IconBadge icon={Coins} tone="warning" />}
          title={t('tax.outsideRevenue')}
          subtitle={
            outsideVnd > 0 ? t('tax.outsideThisYear', { amount: formatVnd(outsideVnd) }) : t('tax.outsidePrompt')
          }
          onPress={() => setOpenSheet('outsideRevenue')}
        />
      </RowGroup>
      {openSheet === 'regime' && (
        <OptionSheet
          title={t('tax.regime')}
          options={taxRegimes.map(value => ({
            value,
            label: t(`tax.regimes.${value}`),
            description: t(`tax.regimeHints.${value}`),
          }))}
          value={taxRegime}
          onSelect={value => save.run({ taxRegime: value })}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'activityGroup' && (
        <OptionSheet
          title={t('tax.activityGroup')}
          options={activityGroups.map(value => ({
            value,
            label: t(`tax.activityGroups.${value}`),
            description: t(`tax.activityGroupHints.${value}`),
          }))}
          value={activityGroup}
          onSelect={value => save.run({ activityGroup: value })}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'outsideRevenue' && <OutsideRevenueSheet context={context} onClose={closeSheet} />}
    </>
  );
}
