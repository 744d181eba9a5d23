import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';
import { checkMultiple } from 'react-native-permissions';
import { nativeSpeechRecognizer } from './nativeSpeechRecognizer';
import type { ListeningSession } from './SpeechRecognizer';

jest.mock('react-native-permissions', () => ({
  ...jest.requireActual<object>('react-native-permissions/mock'),
  checkMultiple: jest.fn(),
}));

// The library's JavaScript runs unchanged on top of a fake native module.
jest.mock('@react-native-voice/voice', () => {
  const createMethod = () => jest.fn((...args: unknown[]) => void (args.at(-1) as jest.Mock)(false));
  jest.requireActual<{ NativeModules: Record<string, object> }>('react-native').NativeModules.Voice = {
    startSpeech: createMethod(),
    stopSpeech: createMethod(),
    destroySpeech: createMethod(),
    addListener: jest.fn(),
    removeListeners: jest.fn(),
  };
  return jest.requireActual<object>('@react-native-voice/voice');
});

const nativeModule = NativeModules.Voice as Record<'startSpeech' | 'stopSpeech' | 'destroySpeech', jest.Mock>;
const onPartialTranscript = jest.fn();
let latestSession: ListeningSession | undefined;

async function startSession(platform: 'android' | 'ios'): Promise<ListeningSession> {
  jest.replaceProperty(Platform, 'OS', platform);
  const session = nativeSpeechRecognizer.listen({ language: 'vi', onPartialTranscript });
  latestSession = session;
  await jest.advanceTimersByTimeAsync(0);
  return session;
}

beforeEach(() => {
  jest.clearAllMocks();
});

afterEach(() => latestSession?.cancel());

test('listens in vi-VN and reports partial transcripts', async () => {
  await startSession('android');

  DeviceEventEmitter.emit('onSpeechPartialResults', { value: ['hai lon'] });

  expect(nativeModule.startSpeech).toHaveBeenCalledWith('vi-VN', expect.anything(), expect.anything());
  expect(onPartialTranscript).toHaveBeenCalledWith('hai lon');
});

test('on Android, the last of several final results is the transcript', async () => {
  const session = await startSession('android');

  DeviceEventEmitter.emit('onSpeechEnd', {});
  await jest.advanceTimersByTimeAsync(1000);
  DeviceEventEmitter.emit('onSpeechResults', { value: ['hai lon'] });
  DeviceEventEmitter.emit('onSpeechResults', { value: ['hai lon Coca'] });
  await jest.advanceTimersByTimeAsync(300);

  expect(await session.transcript).toBe('hai lon Coca');
});

test('on iOS, a pause of two seconds stops the recording', async () => {
  await startSession('ios');

  DeviceEventEmitter.emit('onSpeechResults', { value: ['hai lon Coca'] });
  await jest.advanceTimersByTimeAsync(2000);

  expect(nativeModule.stopSpeech).toHaveBeenCalledTimes(1);
});

test('on iOS, the end event delivers the latest result', async () => {
  const session = await startSession('ios');

  DeviceEventEmitter.emit('onSpeechResults', { value: ['hai lon Coca'] });
  DeviceEventEmitter.emit('onSpeechEnd', null);
  await jest.advanceTimersByTimeAsync(0);

  expect(await session.transcript).toBe('hai lon Coca');
});

test('a no-match error gives an empty transcript', async () => {
  const session = await startSession('android');

  DeviceEventEmitter.emit('onSpeechError', { error: { code: '7', message: '7/No match' } });

  expect(await session.transcript).toBe('');
});

test.each([
  ['2/Network error', 'network_error'],
  ['3/Audio recording error', 'speech_unavailable'],
])('the error "%s" rejects with %s', async (message, code) => {
  const session = await startSession('android');

  DeviceEventEmitter.emit('onSpeechError', { error: { message } });

  await expect(session.transcript).rejects.toMatchObject({ code });
});

test('cancelling releases the microphone and gives no transcript', async () => {
  const session = await startSession('android');
  nativeModule.destroySpeech.mockClear();

  session.cancel();

  expect(await session.transcript).toBeNull();
  expect(nativeModule.destroySpeech).toHaveBeenCalledTimes(1);
});

test.each([
  ['granted', 'granted'],
  ['denied', 'requestable'],
  ['blocked', 'blocked'],
])(
  'with the microphone granted and speech recognition %s, the permission is %s',
  async (status, expectedPermission) => {
    const statuses = { 'ios.permission.MICROPHONE': 'granted', 'ios.permission.SPEECH_RECOGNITION': status };
    (checkMultiple as jest.Mock).mockResolvedValue(statuses);

    expect(await nativeSpeechRecognizer.checkPermission()).toBe(expectedPermission);
  },
);
