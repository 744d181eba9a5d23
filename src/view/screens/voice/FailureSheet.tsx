import Ear from 'lucide-react-native/icons/ear';
import KeyboardIcon from 'lucide-react-native/icons/keyboard';
import Mic from 'lucide-react-native/icons/mic';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Row, Sheet } from '../../../design-system';
import { SheetWarning } from '../../elements/SheetWarning';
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
    <Row gap="sm" align="stretch">
      <Button label={t('voice.type')} icon={KeyboardIcon} variant="tonal" onPress={onType} />
      <Button label={t('voice.speakAgain')} icon={Mic} fill onPress={onSpeak} />
    </Row>
  );
  return (
    <Sheet title={t('voice.start')} onClose={onClose} footer={footer}>
      {transcript.trim() !== '' && <TranscriptCard transcript={transcript} onEdit={onType} />}
      {message ? (
        <SheetWarning icon={Ear} title={message} />
      ) : (
        <SheetWarning icon={Ear} title={t('voice.notUnderstood')} message={t('voice.example')} />
      )}
    </Sheet>
  );
}
