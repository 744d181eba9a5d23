import { useNavigation } from '@react-navigation/native';
import { formatVnd } from '@tiemloc/domain';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconBadge, ListRow } from '../../../design-system';
import { useHasIndexedDebts } from '../../../hooks/useHasIndexedDebts';
import { selectTotalOwed } from '../../../shared/redux/customers/customerSelectors';
import { useAppSelector } from '../../../shared/redux/hooks';

export function DebtsRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasIndexedDebts = useHasIndexedDebts();
  const totalVnd = useAppSelector(state => (hasIndexedDebts ? selectTotalOwed(state) : 0));
  return (
    <ListRow
      leading={<IconBadge icon={NotebookPen} tone="danger" />}
      title={t('debts.title')}
      subtitle={totalVnd > 0 ? t('debts.owedSummary', { amount: formatVnd(totalVnd) }) : undefined}
      onPress={() => navigation.navigate('Debts')}
    />
  );
}
