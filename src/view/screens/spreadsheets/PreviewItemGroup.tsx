import { formatQuantity, formatVnd } from '@tiemloc/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Amount, Column, ListRow, Notice, StatusPill } from '../../../design-system';
import type { ImportItem, ImportPreview } from '../../../shared/api/generated';
import { useAppSelector } from '../../../shared/redux/hooks';
import { selectItem } from '../../../shared/redux/items/itemSelectors';
import { PagedRowGroup } from './PagedRowGroup';
import { countRejectedRows, listChangedItems } from './summarizePreview';

function PreviewItemRow({ item }: { item: ImportItem }): ReactElement {
  const { t } = useTranslation();
  const previousPriceVnd = useAppSelector(state => selectItem(state, item.id)?.sellPriceVnd ?? item.sellPriceVnd);
  const isNew = item.status === 'new';
  const details = [
    isNew ? t('spreadsheets.stock', { qty: formatQuantity(item.stock), unit: item.unit }) : item.unit,
    ...item.sellingUnits.map(({ unit, factor }) => `${unit} ${formatQuantity(factor)} ${item.unit}`),
    previousPriceVnd !== item.sellPriceVnd && t('spreadsheets.previousPrice', { price: formatVnd(previousPriceVnd) }),
  ];
  return (
    <ListRow
      title={item.name}
      subtitle={details.filter(Boolean).join(' · ')}
      trailing={
        <Column align="flex-end" gap="xs" style={styles.price}>
          <Amount valueVnd={item.sellPriceVnd} />
          {!isNew && <StatusPill tone="info" label={t('spreadsheets.statuses.updated')} />}
        </Column>
      }
    />
  );
}

export function PreviewItemGroup({
  preview,
  onShowErrors,
}: {
  preview: ImportPreview;
  onShowErrors: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const items = listChangedItems(preview);
  const rejectedCount = countRejectedRows(preview.rowErrors);
  const isStockKept = preview.items.some(item => item.status !== 'new' && item.stock !== 0);
  return (
    <>
      {rejectedCount > 0 && (
        <Notice
          tone="warning"
          message={t('spreadsheets.rowsToSkip', { count: rejectedCount })}
          onPress={onShowErrors}
        />
      )}
      {items.length > 0 ? (
        <PagedRowGroup values={items} renderRow={item => <PreviewItemRow item={item} />} />
      ) : (
        <Notice tone="info" message={t(preview.items.length > 0 ? 'spreadsheets.noChanges' : 'spreadsheets.noItems')} />
      )}
      {isStockKept && <Notice tone="info" message={t('spreadsheets.stockKept')} />}
    </>
  );
}

const styles = StyleSheet.create({ price: { maxWidth: '100%' } });
