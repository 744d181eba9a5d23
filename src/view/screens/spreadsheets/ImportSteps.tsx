import { formatInteger } from '@tiemloc/domain';
import Check from 'lucide-react-native/icons/check';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionBar, Button } from '../../../design-system';
import { useAsyncAction, type AsyncAction } from '../../../hooks/useAsyncAction';
import type { ColumnMapping, ImportPreview } from '../../../shared/api/generated';
import { useAppDispatch } from '../../../shared/redux/hooks';
import { importItems } from '../../../shared/redux/spreadsheets/itemImport';
import { ErrorNotice } from '../../elements/ErrorNotice';
import { ImportProgress } from './ImportProgress';
import { ImportResult } from './ImportResult';
import { PreviewContent } from './PreviewContent';
import { listChangedItems } from './summarizePreview';

interface ImportStepsProps {
  preview: ImportPreview;
  load: AsyncAction<[]>;
  onChangeMapping: (mapping: ColumnMapping) => void;
  onClose: () => void;
}

/** The preview, then the progress, then the result. */
export function ImportSteps({ preview, load, onChangeMapping, onClose }: ImportStepsProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const changedItems = useMemo(() => listChangedItems(preview), [preview]);
  // Null until the owner confirms.
  const [savedCount, setSavedCount] = useState<number | null>(null);
  const save = useAsyncAction(async () => {
    const offset = savedCount ?? 0;
    setSavedCount(offset);
    await dispatch(importItems(changedItems.slice(offset), count => setSavedCount(offset + count)));
  });

  if (savedCount === changedItems.length) {
    return <ImportResult preview={preview} savedCount={savedCount} onClose={onClose} />;
  }
  if (savedCount !== null) {
    return <ImportProgress savedCount={savedCount} totalCount={changedItems.length} save={save} onClose={onClose} />;
  }
  return (
    <>
      <PreviewContent preview={preview} isLoading={load.isRunning} onChangeMapping={onChangeMapping} />
      <ActionBar>
        <ErrorNotice message={load.errorMessage} />
        {changedItems.length > 0 && (
          <Button
            label={t('spreadsheets.saveItems', {
              total: formatInteger(changedItems.length),
              count: changedItems.length,
            })}
            icon={Check}
            isDisabled={load.isRunning}
            onPress={save.run}
          />
        )}
        <Button
          label={t('spreadsheets.chooseAnotherFile')}
          variant={changedItems.length > 0 ? 'link' : 'tonal'}
          size="medium"
          isDisabled={load.isRunning}
          onPress={() => load.run()}
        />
      </ActionBar>
    </>
  );
}
