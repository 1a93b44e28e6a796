import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../config/theme';

const DOUBLE_TAP_MS = 450;

/**
 * Covers a screen, or only its `foot`, for a moment after it mounts, so that the
 * second half of a double tap lands on nothing.
 */
export default function TapShield({ foot }) {
  const [raised, setRaised] = useState(true);

  useEffect(() => {
    const timeout = setTimeout(() => setRaised(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timeout);
  }, []);

  return raised && <View style={[styles.shield, foot && styles.foot]} />;
}

const styles = StyleSheet.create({
  // On Android, gesture-handler looks through a view that is wholly clear.
  shield: { ...StyleSheet.absoluteFill, backgroundColor: colors.nearlyClear },
  foot: { top: '84%' },
});
