import FileText from 'lucide-react-native/icons/file-text';
import Lock from 'lucide-react-native/icons/lock';
import Trash2 from 'lucide-react-native/icons/trash-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconBadge, ListRow, RowGroup, SkeletonList } from '../../../design-system';
import { useShop } from '../../../hooks/useShop';
import { useGetDeletionPolicyQuery } from '../../../shared/api/generated';
import { ErrorState } from '../../elements/ErrorState';
import { Screen } from '../../elements/Screen';
import { ScreenContent } from '../../elements/ScreenContent';
import { ScreenHeader } from '../../elements/ScreenHeader';
import { DeleteAccountButton } from './DeleteAccountButton';
import { ExportDataRow } from './ExportDataRow';

const consequences = [
  { name: 'lock', icon: Lock, tone: 'warning' },
  { name: 'removal', icon: Trash2, tone: 'danger' },
  { name: 'invoices', icon: FileText, tone: 'info' },
  { name: 'cancellation', icon: Undo2, tone: 'primary' },
] as const;

export function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation();
  const shop = useShop();
  return (
    <Screen>
      <ScreenHeader title={t('settings.deleteAccount')} subtitle={shop.name} />
      <DeletionDetails />
    </Screen>
  );
}

function DeletionDetails(): ReactElement {
  const { t } = useTranslation();
  const { data: policy, error, isFetching, refetch } = useGetDeletionPolicyQuery();

  if (!policy) {
    return isFetching ? (
      <ScreenContent>
        <SkeletonList count={5} />
      </ScreenContent>
    ) : (
      <ErrorState error={error} onRetry={() => void refetch()} />
    );
  }
  const { windowDays } = policy;
  return (
    <>
      <ScreenContent>
        <RowGroup title={t('settings.exportFirst')}>
          <ExportDataRow />
        </RowGroup>
        <RowGroup title={t('settings.consequencesTitle')}>
          {consequences.map(({ name, icon, tone }) => (
            <ListRow
              key={name}
              leading={<IconBadge icon={icon} tone={tone} />}
              title={t(`settings.consequences.${name}.title`, { windowDays })}
              subtitle={t(`settings.consequences.${name}.detail`, { windowDays })}
            />
          ))}
        </RowGroup>
      </ScreenContent>
      <DeleteAccountButton windowDays={windowDays} />
    </>
  );
}
