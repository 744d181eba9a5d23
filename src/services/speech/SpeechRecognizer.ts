/** `requestable` means that the system can still show its prompt. */
export type SpeechPermission = 'granted' | 'requestable' | 'blocked';

export interface ListenOptions {
  language: 'vi' | 'en';
  onPartialTranscript: (transcript: string) => void;
}

export interface ListeningSession {
  /** Empty when nothing was heard, and null after `cancel`. Rejects with a RuleError when recognition fails. */
  transcript: Promise<string | null>;
  /** Ends the recording early. `transcript` then resolves to what was heard. */
  stop(): void;
  cancel(): void;
}

export interface SpeechRecognizer {
  /** Never prompts. Android reports a blocked permission as `requestable` until it is requested. */
  checkPermission(): Promise<SpeechPermission>;
  requestPermission(): Promise<SpeechPermission>;
  openSettings(): Promise<void>;
  /** Needs the permission. One session runs at a time, and ends by itself when the speaker pauses. */
  listen(options: ListenOptions): ListeningSession;
}
