import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

import type { Haptics } from '@/types/device';

export const haptics: Haptics = { playTick: () => impactAsync(ImpactFeedbackStyle.Light) };
