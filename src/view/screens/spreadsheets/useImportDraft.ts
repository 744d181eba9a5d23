import { itemImportLimits } from '@tiemloc/domain';
import { useState } from 'react';
import { useAsyncAction, type AsyncAction } from '../../../hooks/useAsyncAction';
import { useDependencies } from '../../../hooks/useDependencies';
import type { PickedDocument } from '../../../services/documentPicker/DocumentPicker';
import type { ColumnMapping, ImportPreview } from '../../../shared/api/generated';
import { useAppDispatch } from '../../../shared/redux/hooks';
import { previewItemImport } from '../../../shared/redux/spreadsheets/itemImport';

export interface ImportDraft {
  document: PickedDocument;
  preview: ImportPreview;
}

interface ImportDraftControls {
  draft: ImportDraft | undefined;
  /** Without arguments, asks for a file. With them, reads the same file under another mapping. */
  load: AsyncAction<[document?: PickedDocument, mapping?: ColumnMapping]>;
  discard: () => void;
}

export function useImportDraft(): ImportDraftControls {
  const dispatch = useAppDispatch();
  const { documentPicker } = useDependencies();
  const [draft, setDraft] = useState<ImportDraft>();
  const load = useAsyncAction(async (pickedDocument?: PickedDocument, mapping?: ColumnMapping) => {
    const document = pickedDocument ?? (await documentPicker.pickDocument(itemImportLimits.maxFileBytes));
    if (document) {
      setDraft({ document, preview: await dispatch(previewItemImport(document, mapping)) });
    }
  });
  return { draft, load, discard: () => setDraft(undefined) };
}
