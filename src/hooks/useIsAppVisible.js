import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribe(listener) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

export default function useIsAppVisible() {
  return useSyncExternalStore(
    subscribe,
    () => AppState.currentState !== 'background',
  );
}
