import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OfflineNotice } from '../../elements/OfflineNotice';
import { Screen } from '../../elements/Screen';
import { ScreenContent } from '../../elements/ScreenContent';
import { ScreenHeader } from '../../elements/ScreenHeader';
import { ChooseFileCard } from './ChooseFileCard';
import { ExportGroup } from './ExportGroup';
import { ImportSteps } from './ImportSteps';
import { useImportDraft } from './useImportDraft';

export function SpreadsheetsScreen(): ReactElement {
  const { t } = useTranslation();
  const { draft, load, discard } = useImportDraft();

  return (
    <Screen>
      <ScreenHeader title={t('spreadsheets.title')} subtitle={draft?.document.name ?? t('spreadsheets.subtitle')} />
      {draft ? (
        <ImportSteps
          preview={draft.preview}
          load={load}
          onChangeMapping={mapping => load.run(draft.document, mapping)}
          onClose={discard}
        />
      ) : (
        <ScreenContent>
          <OfflineNotice message={t('spreadsheets.offline')} />
          <ChooseFileCard load={load} />
          <ExportGroup />
        </ScreenContent>
      )}
    </Screen>
  );
}
