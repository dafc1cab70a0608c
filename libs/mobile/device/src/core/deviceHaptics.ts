import type { HapticEffect, Haptics } from '@holdall/services';
import { trigger } from 'react-native-haptic-feedback';

const FEEDBACK_TYPES = {
  success: 'notificationSuccess',
  error: 'notificationError',
  selection: 'selection',
} as const satisfies Record<HapticEffect, string>;

export const deviceHaptics: Haptics = { playEffect: (effect) => trigger(FEEDBACK_TYPES[effect]) };
