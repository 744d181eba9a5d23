import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Trash2 from 'lucide-react-native/icons/trash-2';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Row, Sheet, SkeletonList } from '../../../design-system';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { isRequestError, NETWORK_ERROR_CODE } from '../../../shared/api/RequestError';
import { selectIsOnline } from '../../../shared/redux/device/deviceSlice';
import { useAppDispatch, useAppSelector } from '../../../shared/redux/hooks';
import { parseDraft } from '../../../shared/redux/voice/parseDraft';
import { draftDiscarded } from '../../../shared/redux/voice/voiceSlice';
import { SheetWarning } from '../../elements/SheetWarning';
import { FailureSheet } from './FailureSheet';
import { TranscriptCard } from './TranscriptCard';

interface ParsingSheetProps {
  transcript: string;
  onSpeak: () => void;
  onType: () => void;
  onClose: () => void;
}

/** Parses the transcript, and again when the connection returns. */
export function ParsingSheet({ transcript, onSpeak, onType, onClose }: ParsingSheetProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(selectIsOnline);
  const [errorCode, setErrorCode] = useState<string>();
  const parsing = useAsyncAction(() =>
    dispatch(parseDraft(transcript)).catch((error: unknown) => {
      setErrorCode(isRequestError(error) ? error.code : undefined);
      throw error;
    }),
  );
  const startParsing = useEffectEvent(() => parsing.run());

  useEffect(() => startParsing(), [isOnline]);

  if (parsing.errorMessage === undefined) {
    return (
      <Sheet title={t('voice.draftTitle')} onClose={onClose}>
        <TranscriptCard transcript={transcript} onEdit={onType} />
        <SkeletonList count={2} />
      </Sheet>
    );
  }
  if (errorCode !== NETWORK_ERROR_CODE) {
    // Speaking again cannot succeed until the limit resets, so the sheet names that reason.
    const message = errorCode === 'voice_hourly_limit' ? parsing.errorMessage : undefined;
    return (
      <FailureSheet transcript={transcript} message={message} onSpeak={onSpeak} onType={onType} onClose={onClose} />
    );
  }
  const footer = (
    <Row gap="sm" align="stretch">
      <Button label={t('voice.discard')} icon={Trash2} variant="danger" onPress={() => dispatch(draftDiscarded())} />
      <Button label={t('common.retry')} icon={RefreshCw} fill onPress={() => parsing.run()} />
    </Row>
  );
  return (
    <Sheet title={t('voice.draftTitle')} onClose={onClose} footer={footer}>
      <TranscriptCard transcript={transcript} onEdit={onType} />
      <SheetWarning icon={WifiOff} title={parsing.errorMessage} message={t('voice.draftKept')} />
    </Sheet>
  );
}
