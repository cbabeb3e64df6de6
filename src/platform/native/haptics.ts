import { trigger } from 'react-native-haptic-feedback';
import type { Haptics } from '../types';

const FEEDBACK_TYPES = {
  longPress: 'longPress',
  success: 'notificationSuccess',
  warning: 'notificationWarning',
} as const;

export const haptics: Haptics = {
  triggerEffect: effect => trigger(FEEDBACK_TYPES[effect]),
};
