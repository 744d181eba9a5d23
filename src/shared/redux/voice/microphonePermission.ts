import type { SpeechPermission } from '../../../services/speech/SpeechRecognizer';
import type { AppThunk } from '../AppThunk';
import { permissionChanged } from './voiceSlice';

/** Picks up a change made in the system's settings, without prompting. */
export function refreshMicrophonePermission(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { dependencies }) => {
    const permission = await dependencies.speechRecognizer.checkPermission();
    if (permission !== 'requestable') {
      dispatch(permissionChanged({ isDenied: permission === 'blocked' }));
    }
  };
}

export function requestMicrophonePermission(): AppThunk<Promise<SpeechPermission>> {
  return async (dispatch, _getState, { dependencies }) => {
    const permission = await dependencies.speechRecognizer.requestPermission();
    dispatch(permissionChanged({ isDenied: permission !== 'granted' }));
    return permission;
  };
}
