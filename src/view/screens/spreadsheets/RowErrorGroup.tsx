import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column, Notice, spacing, Text } from '../../../design-system';
import type { ImportRowError } from '../../../shared/api/generated';
import { catalogs } from '../../../shared/i18n/catalogs';
import { PagedRowGroup } from './PagedRowGroup';

const rowErrorTexts = catalogs.vi.spreadsheets.rowErrors;

function isKnownCode(code: string): code is keyof typeof rowErrorTexts {
  return Object.hasOwn(rowErrorTexts, code);
}

/** A code that this release does not know shows the server's own message. */
function translateRowError(t: TFunction, error: ImportRowError): string {
  return isKnownCode(error.code) ? t(`spreadsheets.rowErrors.${error.code}`, { replace: error }) : error.message;
}

export function RowErrorGroup({ rowErrors }: { rowErrors: readonly ImportRowError[] }): ReactElement {
  const { t } = useTranslation();
  if (rowErrors.length === 0) {
    return <Notice tone="success" message={t('spreadsheets.noRowErrors')} />;
  }
  return (
    <PagedRowGroup
      values={rowErrors}
      renderRow={error => (
        <Column accessible gap="xs" style={styles.row}>
          <Text variant="label" color="danger">
            {[t('spreadsheets.rowNumber', { rowNumber: error.rowNumber }), error.column].filter(Boolean).join(' · ')}
          </Text>
          <Text>{translateRowError(t, error)}</Text>
        </Column>
      )}
    />
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: spacing.md } });
