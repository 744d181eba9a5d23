export type HapticEffect = 'tap' | 'success' | 'error';

export interface Haptics {
  trigger(effect: HapticEffect): void;
}
