import { Vibration } from 'react-native';
import { useSelector } from 'react-redux';
import useLatestCallback from 'use-latest-callback';

// iOS ignores the length and buzzes for about 0.4 s.
const TICK_MS = 15;

/**
 * Wraps a key's handler so that it gives a haptic tick, if those are on. The
 * result never changes, so the key need not be drawn again.
 */
export default function useKeyTick(handler) {
  const hapticOn = useSelector(state => state.settings.hapticOn);
  return useLatestCallback(key => {
    if (hapticOn) {
      Vibration.vibrate(TICK_MS);
    }
    handler(key);
  });
}
