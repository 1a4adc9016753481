import { impactAsync, ImpactFeedbackStyle, selectionAsync } from 'expo-haptics';
import type { Haptics } from '../services';

export const deviceHaptics: Haptics = {
  tap: () => void selectionAsync(),
  removed: () => void impactAsync(ImpactFeedbackStyle.Medium),
};
