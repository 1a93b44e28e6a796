import { useCallback } from 'react';
import { Vibration } from 'react-native';
import { useSelector } from 'react-redux';

// iOS ignores the length and buzzes for about 0.4 s.
const TICK_MS = 15;

/** Wraps a key's handler so that it gives a haptic tick, if those are on. */
export default function useKeyTick(handler) {
  const hapticOn = useSelector(state => state.settings.hapticOn);
  return useCallback(
    key => {
      if (hapticOn) {
        Vibration.vibrate(TICK_MS);
      }
      handler(key);
    },
    [handler, hapticOn],
  );
}
