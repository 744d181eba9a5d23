import { formatInteger } from '@tiemloc/domain';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionBar, Button, Column, ProgressBar, SummaryCard, Text } from '../../../design-system';
import type { AsyncAction } from '../../../hooks/useAsyncAction';
import { ErrorNotice } from '../../elements/ErrorNotice';
import { ScreenContent } from '../../elements/ScreenContent';

interface ImportProgressProps {
  savedCount: number;
  totalCount: number;
  save: AsyncAction<[]>;
  onClose: () => void;
}

export function ImportProgress({ savedCount, totalCount, save, onClose }: ImportProgressProps): ReactElement {
  const { t } = useTranslation();
  const title = t(save.isRunning ? 'spreadsheets.saving' : 'spreadsheets.interrupted');
  return (
    <>
      <ScreenContent>
        <SummaryCard>
          <Column gap="md">
            <Text role="heading" variant="subtitle" color="onPrimary">
              {title}
            </Text>
            <Text variant="amount" color="gold">
              {`${formatInteger(savedCount)} / ${formatInteger(totalCount)}`}
            </Text>
            <ProgressBar label={title} fraction={savedCount / totalCount} isOnNavy />
            <Text color="onPrimaryMuted">
              {t(save.isRunning ? 'spreadsheets.savingHint' : 'spreadsheets.interruptedHint')}
            </Text>
          </Column>
        </SummaryCard>
      </ScreenContent>
      {!save.isRunning && (
        <ActionBar>
          <ErrorNotice message={save.errorMessage} />
          <Button label={t('spreadsheets.resume')} icon={RotateCw} onPress={save.run} />
          <Button label={t('spreadsheets.stop')} variant="link" size="medium" onPress={onClose} />
        </ActionBar>
      )}
    </>
  );
}
