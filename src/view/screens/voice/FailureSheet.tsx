import Ear from 'lucide-react-native/icons/ear';
import KeyboardIcon from 'lucide-react-native/icons/keyboard';
import Mic from 'lucide-react-native/icons/mic';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Column, IconBadge, Row, Sheet, Text } from '../../../design-system';
import { TranscriptCard } from './TranscriptCard';

interface FailureSheetProps {
  transcript: string;
  /** Defaults to the message for an order that was not understood. */
  message?: string;
  onSpeak: () => void;
  onType: () => void;
  onClose: () => void;
}

export function FailureSheet({ transcript, message, onSpeak, onType, onClose }: FailureSheetProps): ReactElement {
  const { t } = useTranslation();
  const footer = (
    <Row gap="sm">
      <Button label={t('voice.type')} icon={KeyboardIcon} variant="tonal" onPress={onType} />
      <Button label={t('voice.speakAgain')} icon={Mic} fill onPress={onSpeak} />
    </Row>
  );
  return (
    <Sheet title={t('voice.start')} onClose={onClose} footer={footer}>
      {transcript.trim() !== '' && <TranscriptCard transcript={transcript} onEdit={onType} />}
      <Column gap="md" align="center">
        <IconBadge icon={Ear} tone="warning" size={72} isRound />
        <Text variant="title" weight="bold" align="center" role="alert">
          {message ?? t('voice.notUnderstood')}
        </Text>
        {message === undefined && (
          <Text variant="label" weight="medium" color="textSecondary" align="center">
            {t('voice.example')}
          </Text>
        )}
      </Column>
    </Sheet>
  );
}
