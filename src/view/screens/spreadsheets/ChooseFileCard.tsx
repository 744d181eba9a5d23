import FileUp from 'lucide-react-native/icons/file-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Column, SummaryCard, Text } from '../../../design-system';
import type { AsyncAction } from '../../../hooks/useAsyncAction';
import { ErrorNotice } from '../../elements/ErrorNotice';

export function ChooseFileCard({ load }: { load: AsyncAction<[]> }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <SummaryCard>
        <Column gap="md">
          <Text role="heading" variant="heading" color="onPrimary">
            {t('spreadsheets.importTitle')}
          </Text>
          <Text variant="label" weight="medium" color="onPrimaryMuted">
            {t('spreadsheets.importHint')}
          </Text>
          <Button
            label={t('spreadsheets.chooseFile')}
            icon={FileUp}
            variant="gold"
            isLoading={load.isRunning}
            onPress={() => load.run()}
          />
          <Text variant="small" color="onPrimaryMuted" align="center">
            {t(load.isRunning ? 'spreadsheets.reading' : 'spreadsheets.previewPromise')}
          </Text>
        </Column>
      </SummaryCard>
      <ErrorNotice message={load.errorMessage} />
    </>
  );
}
