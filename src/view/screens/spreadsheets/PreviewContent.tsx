import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice, SegmentedControl, SkeletonList } from '../../../design-system';
import type { ColumnMapping, ImportPreview } from '../../../shared/api/generated';
import { ScreenContent } from '../../elements/ScreenContent';
import { MappingGroup } from './MappingGroup';
import { PreviewItemGroup } from './PreviewItemGroup';
import { PreviewSummary } from './PreviewSummary';
import { RowErrorGroup } from './RowErrorGroup';

const sections = ['items', 'columns', 'rowErrors'] as const;

interface PreviewContentProps {
  preview: ImportPreview;
  isLoading: boolean;
  onChangeMapping: (mapping: ColumnMapping) => void;
}

export function PreviewContent({ preview, isLoading, onChangeMapping }: PreviewContentProps): ReactElement {
  const { t } = useTranslation();
  const [section, setSection] = useState<(typeof sections)[number]>('items');

  if (isLoading) {
    return (
      <ScreenContent>
        <SkeletonList />
      </ScreenContent>
    );
  }
  if (preview.missingFields.length > 0) {
    const fields = preview.missingFields.map(field => t(`spreadsheets.fields.${field}`)).join(', ');
    return (
      <ScreenContent>
        <Notice tone="warning" message={t('spreadsheets.missingFields', { fields })} />
        <MappingGroup preview={preview} onChange={onChangeMapping} />
      </ScreenContent>
    );
  }
  return (
    <ScreenContent>
      <PreviewSummary preview={preview} />
      <SegmentedControl
        label={t('spreadsheets.preview')}
        options={sections.map(value => ({ value, label: t(`spreadsheets.sections.${value}`) }))}
        value={section}
        onChange={setSection}
      />
      {section === 'items' && <PreviewItemGroup preview={preview} onShowErrors={() => setSection('rowErrors')} />}
      {section === 'columns' && <MappingGroup preview={preview} onChange={onChangeMapping} />}
      {section === 'rowErrors' && <RowErrorGroup rowErrors={preview.rowErrors} />}
    </ScreenContent>
  );
}
