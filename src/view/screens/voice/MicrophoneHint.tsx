import { useFocusEffect } from '@react-navigation/native';
import MicOff from 'lucide-react-native/icons/mic-off';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { Notice, useToast } from '../../../design-system';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useDependencies } from '../../../hooks/useDependencies';
import { useAppDispatch, useAppSelector } from '../../../shared/redux/hooks';
import {
  refreshMicrophonePermission,
  requestMicrophonePermission,
} from '../../../shared/redux/voice/microphonePermission';
import { selectIsMicrophoneDenied } from '../../../shared/redux/voice/voiceSlice';

/** Checks the permission when the screen gains focus and when the owner returns from the system's settings. */
function usePermissionRefresh(): void {
  const dispatch = useAppDispatch();
  const { crashReporter } = useDependencies();
  useFocusEffect(
    useCallback(() => {
      const refreshPermission = (): void =>
        void dispatch(refreshMicrophonePermission()).catch((error: unknown) => crashReporter.report(error));
      refreshPermission();
      const subscription = AppState.addEventListener('change', appState => {
        if (appState === 'active') {
          refreshPermission();
        }
      });
      return () => subscription.remove();
    }, [dispatch, crashReporter]),
  );
}

/** Shown in place of the microphone button while the permission is denied. */
export function MicrophoneHint(): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const { speechRecognizer } = useDependencies();
  const isDenied = useAppSelector(selectIsMicrophoneDenied);
  const enableMicrophone = useAsyncAction(async () => {
    if ((await dispatch(requestMicrophonePermission())) === 'blocked') {
      await speechRecognizer.openSettings();
    }
  }, showToast);
  usePermissionRefresh();

  return isDenied ? (
    <Notice tone="info" icon={MicOff} message={t('voice.permissionHint')} onPress={() => enableMicrophone.run()} />
  ) : null;
}
