import Voice, { type SpeechErrorEvent, type SpeechResultsEvent } from '@react-native-voice/voice';
import { Platform } from 'react-native';
import { NETWORK_ERROR_CODE } from '../../shared/api/RequestError';
import { RuleError } from '../../shared/RuleError';
import type { ListeningSession, ListenOptions } from './SpeechRecognizer';

const LOCALES = { vi: 'vi-VN', en: 'en-US' };

/** iOS never ends a recording by itself. */
const INITIAL_SILENCE_TIMEOUT_MS = 8000;
const SILENCE_TIMEOUT_MS = 2000;
/** Android delivers its final results after the end of speech, and can deliver several. */
const FINAL_RESULT_TIMEOUT_MS = 4000;
const FINAL_RESULT_DEBOUNCE_MS = 300;

// Both platforms format the message as "<code>/<description>". 1, 2, 6 and 7 are Android's; 203 and 1110 are iOS's.
const NO_SPEECH_ERROR = /^(6|7|203|1110)\//;
const NETWORK_ERROR = /^(1|2)\//;

export class NativeListeningSession implements ListeningSession {
  readonly transcript: Promise<string | null>;
  private settle?: (outcome: string | null | RuleError) => void;
  private latestTranscript = '';
  private isRecording = true;
  private timer?: ReturnType<typeof setTimeout>;

  constructor(private readonly options: ListenOptions) {
    this.transcript = new Promise<string | null>((resolve, reject) => {
      this.settle = outcome => (outcome instanceof RuleError ? reject(outcome) : resolve(outcome));
    }).finally(() => Voice.destroy());
    this.start().catch((error: unknown) => this.handleFailure(String(error)));
  }

  stop(): void {
    if (this.settle && this.isRecording) {
      this.awaitFinalResult(FINAL_RESULT_TIMEOUT_MS);
      Voice.stop().catch((error: unknown) => this.handleFailure(String(error)));
    }
  }

  cancel(): void {
    this.finish(null);
  }

  private async start(): Promise<void> {
    // The library subscribes its handlers once, in start(), and only destroy() unsubscribes them.
    await Voice.destroy();
    if (!this.settle) {
      return;
    }
    Voice.onSpeechPartialResults = event => this.handleResults(event);
    Voice.onSpeechResults = event => {
      this.handleResults(event);
      if (Platform.OS === 'android') {
        this.awaitFinalResult(FINAL_RESULT_DEBOUNCE_MS);
      }
    };
    Voice.onSpeechEnd = () => this.awaitFinalResult(Platform.OS === 'android' ? FINAL_RESULT_TIMEOUT_MS : 0);
    Voice.onSpeechError = (event: SpeechErrorEvent) => this.handleFailure(event.error?.message ?? '');
    this.restartTimer(() => this.stop(), INITIAL_SILENCE_TIMEOUT_MS);
    await Voice.start(LOCALES[this.options.language], { REQUEST_PERMISSIONS_AUTO: false, EXTRA_MAX_RESULTS: 1 });
  }

  private handleResults({ value: [transcript] = [] }: SpeechResultsEvent): void {
    if (!this.settle || !transcript || transcript === this.latestTranscript) {
      return;
    }
    this.latestTranscript = transcript;
    this.options.onPartialTranscript(transcript);
    if (this.isRecording) {
      this.restartTimer(() => this.stop(), SILENCE_TIMEOUT_MS);
    }
  }

  /** What was heard before a failure is still worth parsing. */
  private handleFailure(message: string): void {
    if (this.latestTranscript !== '' || NO_SPEECH_ERROR.test(message)) {
      this.finish(this.latestTranscript);
      return;
    }
    const code = NETWORK_ERROR.test(message) ? NETWORK_ERROR_CODE : 'speech_unavailable';
    this.finish(new RuleError(code, `Speech recognition failed: ${message}`));
  }

  private awaitFinalResult(timeoutMs: number): void {
    this.isRecording = false;
    this.restartTimer(() => this.finish(this.latestTranscript), timeoutMs);
  }

  private restartTimer(callback: () => void, delayMs: number): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(callback, delayMs);
  }

  private finish(outcome: string | null | RuleError): void {
    clearTimeout(this.timer);
    this.settle?.(outcome);
    this.settle = undefined;
  }
}
