import type {
  ListeningSession,
  ListenOptions,
  SpeechPermission,
  SpeechRecognizer,
} from '../../src/services/speech/SpeechRecognizer';
import { RuleError } from '../../src/shared/RuleError';

interface ActiveSession extends ListenOptions {
  heardText: string;
  resolve: (transcript: string | null) => void;
  reject: (error: Error) => void;
}

/** Takes typed text in place of speech. */
export class FakeSpeechRecognizer implements SpeechRecognizer {
  permission: SpeechPermission = 'requestable';
  /** The owner's answer to the system's prompt. */
  promptResult: SpeechPermission = 'granted';
  settingsOpenCount = 0;
  private session?: ActiveSession;

  get isListening(): boolean {
    return this.session !== undefined;
  }

  checkPermission(): Promise<SpeechPermission> {
    return Promise.resolve(this.permission);
  }

  requestPermission(): Promise<SpeechPermission> {
    if (this.permission === 'requestable') {
      this.permission = this.promptResult;
    }
    return this.checkPermission();
  }

  openSettings(): Promise<void> {
    this.settingsOpenCount++;
    return Promise.resolve();
  }

  listen(options: ListenOptions): ListeningSession {
    const transcript = new Promise<string | null>((resolve, reject) => {
      this.session = { ...options, heardText: '', resolve, reject };
    });
    return {
      transcript,
      stop: () => this.speak(this.session?.heardText ?? ''),
      cancel: () => this.endSession()?.resolve(null),
    };
  }

  speakPartially(text: string): void {
    if (this.session) {
      this.session.heardText = text;
      this.session.onPartialTranscript(text);
    }
  }

  /** Ends the session with this transcript. */
  speak(text: string): void {
    this.endSession()?.resolve(text);
  }

  failRecognition(): void {
    this.endSession()?.reject(new RuleError('speech_unavailable', 'Speech recognition failed on request'));
  }

  private endSession(): ActiveSession | undefined {
    const { session } = this;
    this.session = undefined;
    return session;
  }
}
