import { formatColumnName, importFields, NO_COLUMN, type ImportField } from '@tiemloc/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, RowGroup, StatusPill } from '../../../design-system';
import type { ColumnMapping, ImportPreview } from '../../../shared/api/generated';
import { OptionSheet } from '../../elements/OptionSheet';

interface MappingGroupProps {
  preview: ImportPreview;
  onChange: (mapping: ColumnMapping) => void;
}

export function MappingGroup({ preview, onChange }: MappingGroupProps): ReactElement {
  const { t } = useTranslation();
  const [editedField, setEditedField] = useState<ImportField>();
  const { columns, mapping, missingFields } = preview;
  const options = [
    ...columns.map(({ header, sample }, index) => ({
      value: index,
      label: t('spreadsheets.column', { header: header === formatColumnName(index) ? header : `“${header}”` }),
      description: sample && t('spreadsheets.sample', { sample }),
    })),
    { value: NO_COLUMN, label: t('spreadsheets.noColumn') },
  ];

  function selectColumn(field: ImportField, index: number): void {
    setEditedField(undefined);
    if (index !== mapping[field]) {
      onChange({ ...mapping, [field]: index });
    }
  }

  return (
    <>
      <RowGroup title={t('spreadsheets.mappingHint')}>
        {importFields.map(field => (
          <ListRow
            key={field}
            title={t(`spreadsheets.fields.${field}`)}
            subtitle={options.find(option => option.value === mapping[field])?.label}
            trailing={
              missingFields.includes(field) ? (
                <StatusPill tone="danger" label={t('spreadsheets.chooseColumn')} />
              ) : undefined
            }
            onPress={() => setEditedField(field)}
          />
        ))}
      </RowGroup>
      {editedField && (
        <OptionSheet
          title={t('spreadsheets.columnQuestion', { field: t(`spreadsheets.fields.${editedField}`) })}
          options={options}
          value={mapping[editedField]}
          onSelect={index => selectColumn(editedField, index)}
          onClose={() => setEditedField(undefined)}
        />
      )}
    </>
  );
}
