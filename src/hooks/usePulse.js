import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { AccessibilityInfo, Animated, Easing, Platform } from 'react-native';
import { pulse } from '../config/theme';
import useIsAppVisible from './useIsAppVisible';

function useReduceMotion() {
  const [reduced, setReduced] = useState(false);
  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then(setReduced);
    const subscription = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      setReduced,
    );
    return () => subscription.remove();
  }, []);
  return reduced;
}

function createWave() {
  const phase = new Animated.Value(0);
  const opacity = phase.interpolate({
    inputRange: [0, 0.5, 1],
    outputRange: [pulse.faintest, pulse.strongest, pulse.faintest],
  });
  return { phase, opacity };
}

/** One opacity for all red tiles, which keeps them in step; null if motion is reduced. */
export default function usePulse(hasRedTiles) {
  const [{ phase, opacity }] = useState(createWave);
  const reduceMotion = useReduceMotion();
  const isSeen = useIsAppVisible() && hasRedTiles && !reduceMotion;

  useFocusEffect(
    useCallback(() => {
      if (!isSeen) {
        return undefined;
      }
      // A single timing loops on the native side; a sequence would come back to
      // JavaScript twice a cycle. A browser has no native driver.
      const loop = Animated.loop(
        Animated.timing(phase, {
          toValue: 1,
          duration: pulse.cycleMs,
          easing: Easing.linear,
          isInteraction: false,
          useNativeDriver: Platform.OS !== 'web',
        }),
      );
      loop.start();
      return () => loop.reset();
    }, [isSeen, phase]),
  );

  return reduceMotion ? null : opacity;
}
