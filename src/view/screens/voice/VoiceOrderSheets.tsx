import { useEffect, useState, type ReactElement } from 'react';
import { useAppDispatch, useAppSelector } from '../../../shared/redux/hooks';
import { selectVoiceDraft, transcriptReceived } from '../../../shared/redux/voice/voiceSlice';
import { DraftSheet } from './DraftSheet';
import { FailureSheet } from './FailureSheet';
import { ListeningSheet } from './ListeningSheet';
import { ParsingSheet } from './ParsingSheet';
import { TypedOrderSheet } from './TypedOrderSheet';

type Step = 'listening' | 'typing' | 'draft';

/** Listens, or resumes a kept draft, and then shows the sheet for the draft's state. */
export function VoiceOrderSheets({ onClose }: { onClose: () => void }): ReactElement | null {
  const dispatch = useAppDispatch();
  const draft = useAppSelector(selectVoiceDraft);
  const [step, setStep] = useState<Step>(draft ? 'draft' : 'listening');
  const isFinished = step === 'draft' && !draft;

  useEffect(() => {
    if (isFinished) {
      onClose();
    }
  }, [isFinished, onClose]);

  function receiveTranscript(transcript: string): void {
    dispatch(transcriptReceived(transcript));
    setStep('draft');
  }

  const actions = { onClose, onSpeak: () => setStep('listening'), onType: () => setStep('typing') };
  if (step === 'listening') {
    return <ListeningSheet onTranscript={receiveTranscript} onType={actions.onType} onClose={onClose} />;
  }
  if (step === 'typing') {
    return (
      <TypedOrderSheet
        initialText={draft?.transcript ?? ''}
        onSubmit={receiveTranscript}
        onClose={draft ? () => setStep('draft') : onClose}
      />
    );
  }
  if (!draft) {
    return null;
  }
  if (draft.lines === null) {
    return <ParsingSheet transcript={draft.transcript} {...actions} />;
  }
  if (draft.lines.length === 0) {
    return <FailureSheet transcript={draft.transcript} {...actions} />;
  }
  return <DraftSheet transcript={draft.transcript} lines={draft.lines} {...actions} />;
}
