import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../config/theme';

const DOUBLE_TAP_MS = 450;

/**
 * Covers the foot of a screen for a moment after it is returned to, so that the
 * second half of a double tap on Save lands on nothing.
 */
export default function ReturnShield() {
  const isFocused = useIsFocused();
  const [raised, setRaised] = useState(false);

  useEffect(() => {
    if (!isFocused) {
      setRaised(true);
      return undefined;
    }
    const timeout = setTimeout(() => setRaised(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timeout);
  }, [isFocused]);

  return raised && <View collapsable={false} style={styles.shield} />;
}

const styles = StyleSheet.create({
  shield: {
    ...StyleSheet.absoluteFill,
    top: '84%',
    // On Android, gesture-handler looks through a view with no background.
    backgroundColor: colors.clear,
  },
});
