import Share from 'lucide-react-native/icons/share-2';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionBar, Button, radius, SkeletonList, spacing } from '../../../design-system';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useDependencies } from '../../../hooks/useDependencies';
import { useLoader } from '../../../hooks/useLoader';
import type { RootScreenProps } from '../../../navigation/routes';
import type { FileContent } from '../../../services/fileSharing/FileSharing';
import type { AppThunk } from '../../../shared/redux/AppThunk';
import { downloadInvoiceFile } from '../../../shared/redux/invoices/invoiceOperations';
import { ErrorNotice } from '../../elements/ErrorNotice';
import { ErrorState } from '../../elements/ErrorState';
import { Screen } from '../../elements/Screen';
import { ScreenContent } from '../../elements/ScreenContent';
import { ScreenHeader } from '../../elements/ScreenHeader';
import { formatInvoiceTitle } from './InvoiceCard';

export function InvoicePdfScreen({ route: { params } }: RootScreenProps<'InvoicePdf'>): ReactElement {
  const { t } = useTranslation();
  const [file, setFile] = useState<FileContent>();
  const loadFile = useCallback(
    (): AppThunk<Promise<void>> => async dispatch => setFile(await dispatch(downloadInvoiceFile(params, 'pdf'))),
    [params],
  );
  const { error, retry } = useLoader(loadFile, params.id);

  const placeholder = error ? (
    <ErrorState error={error} onRetry={retry} />
  ) : (
    <ScreenContent>
      <SkeletonList count={5} />
    </ScreenContent>
  );
  return (
    <Screen>
      <ScreenHeader title={formatInvoiceTitle(t, params)} subtitle={params.series} />
      {file ? <PdfDocument file={file} /> : placeholder}
    </Screen>
  );
}

function PdfDocument({ file }: { file: FileContent }): ReactElement {
  const { t } = useTranslation();
  const { PdfViewer, fileSharing } = useDependencies();
  const [viewerError, setViewerError] = useState<unknown>();
  const sharing = useAsyncAction(() => fileSharing.shareFile(file));
  return (
    <>
      {viewerError ? (
        <ErrorState error={viewerError} onRetry={() => setViewerError(undefined)} />
      ) : (
        <View style={styles.document}>
          <PdfViewer file={file} onError={setViewerError} />
        </View>
      )}
      <ActionBar>
        <ErrorNotice message={sharing.errorMessage} />
        <Button
          label={t('invoices.detail.sharePdf')}
          icon={Share}
          isLoading={sharing.isRunning}
          onPress={sharing.run}
        />
      </ActionBar>
    </>
  );
}

const styles = StyleSheet.create({
  document: { borderRadius: radius.control, flex: 1, margin: spacing.md, overflow: 'hidden' },
});
