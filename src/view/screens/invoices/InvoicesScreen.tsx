import { FlashList } from '@shopify/flash-list';
import type { InvoiceStatus } from '@tiemloc/domain';
import Settings from 'lucide-react-native/icons/settings';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Column,
  Header,
  IconButton,
  illustrations,
  Notice,
  SkeletonList,
  spacing,
  StateMessage,
} from '../../../design-system';
import { ErrorState } from '../../elements/ErrorState';
import { UnsentInvoiceNotice } from '../../elements/invoices/UnsentInvoiceNotice';
import { Screen } from '../../elements/Screen';
import { contentStyles, ListSeparator } from '../../elements/ScreenContent';
import { SignatureNotice } from '../signature/SignatureNotice';
import { InvoiceCard, InvoiceDraftCard } from './InvoiceCard';
import { InvoiceSettingsSheet } from './InvoiceSettingsSheet';
import { InvoiceStatusChips } from './InvoiceStatusChips';
import { TodayCard } from './TodayCard';
import { useInvoiceList, type InvoiceList } from './useInvoiceList';

export function InvoicesScreen(): ReactElement {
  const { t } = useTranslation();
  const [status, setStatus] = useState<InvoiceStatus | null>(null);
  const [areSettingsOpen, setAreSettingsOpen] = useState(false);
  const list = useInvoiceList(status);
  const isStale = list.error !== undefined && list.items.length > 0;

  const listHeader = (
    <Column gap="sm" style={styles.listHeader}>
      <TodayCard />
      <UnsentInvoiceNotice />
      <SignatureNotice />
      <InvoiceStatusChips status={status} counts={list.counts} onChange={setStatus} />
      {isStale && <Notice tone="warning" message={t('invoices.list.stale')} onPress={list.reload} />}
    </Column>
  );
  return (
    <Screen>
      <Header
        title={t('invoices.title')}
        subtitle={t('invoices.subtitle')}
        actions={
          <IconButton icon={Settings} label={t('invoices.settings.title')} onPress={() => setAreSettingsOpen(true)} />
        }
      />
      <FlashList
        data={list.items}
        keyExtractor={item => ('id' in item ? item.id : item.saleId)}
        renderItem={({ item }) => ('id' in item ? <InvoiceCard invoice={item} /> : <InvoiceDraftCard draft={item} />)}
        ListHeaderComponent={listHeader}
        ListEmptyComponent={<EmptyList status={status} list={list} />}
        ItemSeparatorComponent={ListSeparator}
        contentContainerStyle={contentStyles.list}
        maintainVisibleContentPosition={{ disabled: true }}
        onEndReached={list.loadNextPage}
      />
      {areSettingsOpen && <InvoiceSettingsSheet onClose={() => setAreSettingsOpen(false)} />}
    </Screen>
  );
}

function EmptyList({ status, list }: { status: InvoiceStatus | null; list: InvoiceList }): ReactElement {
  const { t } = useTranslation();
  if (list.isLoading) {
    return <SkeletonList count={4} />;
  }
  if (list.error) {
    return <ErrorState error={list.error} onRetry={list.reload} />;
  }
  return (
    <StateMessage
      illustration={illustrations.receipt}
      title={status ? t('invoices.list.noMatchesTitle') : t('invoices.list.emptyTitle')}
      message={
        status
          ? t('invoices.list.noMatchesMessage', { status: t(`invoices.statuses.${status}`) })
          : t('invoices.list.emptyMessage')
      }
    />
  );
}

const styles = StyleSheet.create({ listHeader: { paddingBottom: spacing.sm } });
