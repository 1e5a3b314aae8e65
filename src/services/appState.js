import {AppState} from 'react-native';

// iOS reports 'inactive' under a system dialog, while the app is still visible.
const isForegroundState = state => state !== 'background';

export const createAppState = () => ({
  isForeground: () => isForegroundState(AppState.currentState),
  subscribe: listener => {
    const subscription = AppState.addEventListener('change', state => {
      if (state !== 'inactive') {
        listener(isForegroundState(state));
      }
    });
    return () => subscription.remove();
  },
});
