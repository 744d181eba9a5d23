import Check from 'lucide-react-native/icons/check';
import KeyboardIcon from 'lucide-react-native/icons/keyboard';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Column, Row, Sheet, Text } from '../../../design-system';
import { FailureSheet } from './FailureSheet';
import { PulsingMicrophone } from './PulsingMicrophone';
import { useListening } from './useListening';

interface ListeningSheetProps {
  onTranscript: (transcript: string) => void;
  onType: () => void;
  onClose: () => void;
}

export function ListeningSheet({ onTranscript, onType, onClose }: ListeningSheetProps): ReactElement {
  const { t } = useTranslation();
  const { partialTranscript, errorMessage, stop, restart } = useListening(onTranscript);

  if (errorMessage) {
    return <FailureSheet transcript="" message={errorMessage} onSpeak={restart} onType={onType} onClose={onClose} />;
  }
  const footer = (
    <Row gap="sm" align="stretch">
      <Button label={t('voice.type')} icon={KeyboardIcon} variant="tonal" onPress={onType} />
      <Button label={t('voice.stop')} icon={Check} fill onPress={stop} />
    </Row>
  );
  return (
    <Sheet title={t('voice.listening')} onClose={onClose} footer={footer}>
      <PulsingMicrophone />
      <Column gap="xs" style={styles.transcript}>
        <Text variant="title" weight="bold" align="center">
          {partialTranscript || t('voice.prompt')}
        </Text>
        {partialTranscript === '' && (
          <Text variant="label" weight="medium" color="textSecondary" align="center">
            {t('voice.example')}
          </Text>
        )}
      </Column>
    </Sheet>
  );
}

// Room for three lines keeps the sheet still while the transcript grows.
const styles = StyleSheet.create({ transcript: { minHeight: 84 } });
