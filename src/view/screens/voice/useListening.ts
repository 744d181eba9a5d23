import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDependencies } from '../../../hooks/useDependencies';
import type { ListeningSession } from '../../../services/speech/SpeechRecognizer';
import { translateError } from '../../../shared/i18n/translateError';
import { useAppSelector } from '../../../shared/redux/hooks';
import { selectSettings } from '../../../shared/redux/settings/settingsSlice';

interface Listening {
  partialTranscript: string;
  errorMessage: string | undefined;
  stop: () => void;
  restart: () => void;
}

/** Listens while the component is mounted. */
export function useListening(onTranscript: (transcript: string) => void): Listening {
  const { i18n } = useTranslation();
  const { speechRecognizer, haptics } = useDependencies();
  const { language } = useAppSelector(selectSettings);
  const sessionRef = useRef<ListeningSession>(undefined);
  const [attemptCount, setAttemptCount] = useState(1);
  const [partialTranscript, setPartialTranscript] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();
  const handleTranscript = useEffectEvent(
    (transcript: string | null) => transcript !== null && onTranscript(transcript),
  );
  const handleError = useEffectEvent((error: unknown) => setErrorMessage(translateError(i18n, error)));

  useEffect(() => {
    haptics.trigger('tap');
    const session = speechRecognizer.listen({ language, onPartialTranscript: setPartialTranscript });
    sessionRef.current = session;
    session.transcript.then(
      transcript => handleTranscript(transcript),
      (error: unknown) => handleError(error),
    );
    return () => session.cancel();
  }, [speechRecognizer, haptics, language, attemptCount]);

  function restart(): void {
    setPartialTranscript('');
    setErrorMessage(undefined);
    setAttemptCount(attemptCount + 1);
  }

  return { partialTranscript, errorMessage, stop: () => sessionRef.current?.stop(), restart };
}
