import { trigger } from 'react-native-haptic-feedback';
import type { Haptics } from './Haptics';

const feedbackTypes = { tap: 'impactLight', success: 'notificationSuccess', error: 'notificationError' } as const;

export const nativeHaptics: Haptics = { trigger: effect => trigger(feedbackTypes[effect]) };
