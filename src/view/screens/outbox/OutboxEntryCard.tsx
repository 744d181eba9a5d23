import { formatDateTime } from '@tiemloc/domain';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Column, Notice, Row, StatusPill, Text } from '../../../design-system';
import { findFeatureKey } from '../../../shared/i18n/findFeatureKey';
import { translateApiError } from '../../../shared/i18n/translateError';
import type { OutboxEntry } from '../../../shared/sync/OutboxEntry';
import { RejectedEntryActions } from './RejectedEntryActions';

export function OutboxEntryCard({ entry }: { entry: OutboxEntry }): ReactElement {
  const { t, i18n } = useTranslation();
  const operationKey = findFeatureKey('outboxTitles', entry.request.endpoint) ?? 'outbox.change';
  return (
    <Card>
      <Column gap="xs">
        <Text variant="label" weight="bold">
          {t(operationKey, { label: entry.label })}
        </Text>
        <Row gap="xs" justify="space-between" wrap>
          <Text color="textSecondary">{formatDateTime(entry.createdAt)}</Text>
          {entry.status === 'pending' && <StatusPill tone="warning" icon={CloudOff} label={t('outbox.notSynced')} />}
        </Row>
      </Column>
      {entry.rejection && (
        <>
          <Notice tone="danger" message={translateApiError(i18n, entry.rejection)} />
          <RejectedEntryActions key={entry.id} entry={entry} />
        </>
      )}
    </Card>
  );
}
