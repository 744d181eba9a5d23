import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/** Calls `onPress` for Android's back button, in place of navigation. The most recently mounted caller has priority. */
export function useBackButton(onPress: (() => void) | undefined): void {
  const handleBackPress = useEffectEvent(() => {
    onPress?.();
    return onPress !== undefined;
  });
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, []);
}
