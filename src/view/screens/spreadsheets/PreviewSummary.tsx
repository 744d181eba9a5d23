import { formatInteger } from '@tiemloc/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, Row, SummaryCard, Text } from '../../../design-system';
import type { ImportPreview } from '../../../shared/api/generated';

const statuses = ['new', 'updated', 'unchanged'] as const;

export function PreviewSummary({ preview }: { preview: ImportPreview }): ReactElement {
  const { t } = useTranslation();
  return (
    <SummaryCard>
      <Row align="flex-start">
        {statuses.map(status => (
          <Column key={status} accessible align="center" gap="xs" fill>
            <Text
              variant="amount"
              color={status === 'new' ? 'gold' : 'onPrimary'}
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {formatInteger(preview.items.filter(item => item.status === status).length)}
            </Text>
            <Text variant="small" color="onPrimaryMuted" align="center">
              {t(`spreadsheets.statuses.${status}`)}
            </Text>
          </Column>
        ))}
      </Row>
    </SummaryCard>
  );
}
