import { useNavigation } from '@react-navigation/native';
import { formatInteger } from '@tiemloc/domain';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionBar, Button, Card, Column, IconBadge, Notice, Text } from '../../../design-system';
import type { ImportPreview } from '../../../shared/api/generated';
import { ScreenContent } from '../../elements/ScreenContent';
import { PreviewSummary } from './PreviewSummary';
import { RowErrorGroup } from './RowErrorGroup';
import { countRejectedRows } from './summarizePreview';

interface ImportResultProps {
  preview: ImportPreview;
  savedCount: number;
  onClose: () => void;
}

export function ImportResult({ preview, savedCount, onClose }: ImportResultProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const rejectedCount = countRejectedRows(preview.rowErrors);
  return (
    <>
      <ScreenContent>
        <Card>
          <Column align="center" gap="sm">
            <IconBadge icon={Check} tone="success" size={72} isRound />
            <Text role="heading" variant="heading" align="center">
              {t('spreadsheets.savedItems', { total: formatInteger(savedCount), count: savedCount })}
            </Text>
          </Column>
        </Card>
        <PreviewSummary preview={preview} />
        {rejectedCount > 0 && (
          <>
            <Notice tone="warning" message={t('spreadsheets.rowsSkipped', { count: rejectedCount })} />
            <RowErrorGroup rowErrors={preview.rowErrors} />
          </>
        )}
      </ScreenContent>
      <ActionBar>
        <Button
          label={t('spreadsheets.viewProducts')}
          onPress={() => navigation.navigate('Products', undefined, { pop: true })}
        />
        <Button label={t('common.done')} variant="link" size="medium" onPress={onClose} />
      </ActionBar>
    </>
  );
}
