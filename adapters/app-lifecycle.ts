import { reloadAppAsync } from 'expo';
import { AppState } from 'react-native';

import type { AppLifecycle, AppVisibility } from '@/types/device';

// iOS is "inactive" under a permission prompt or Control Centre, while the app is still visible.
function getVisibility(): AppVisibility {
  return AppState.currentState === 'background' ? 'background' : 'foreground';
}

export const appLifecycle: AppLifecycle = {
  getVisibility,
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') listener('foreground');
      if (state === 'background') listener('background');
    });
    return () => subscription.remove();
  },
  reloadApp: () => reloadAppAsync('The time zone changed'),
};
