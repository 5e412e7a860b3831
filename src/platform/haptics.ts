import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';

import { crashReporter } from './crashReporter';
import type { Haptics } from '../services/platformServices';

export const haptics: Haptics = {
  playImpact() {
    impactAsync(ImpactFeedbackStyle.Heavy).catch(crashReporter.reportError);
  },
  playSuccess() {
    notificationAsync(NotificationFeedbackType.Success).catch(crashReporter.reportError);
  },
};
