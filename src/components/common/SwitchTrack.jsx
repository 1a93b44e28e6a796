import { StyleSheet, View } from 'react-native';
import { colors } from '../../config/theme';

// Only the picture of a switch. The whole row around it is the control.
export default function SwitchTrack({ on }) {
  return (
    <View style={[styles.track, on && styles.on]}>
      <View style={styles.thumb} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    width: 52,
    padding: 4,
    borderRadius: 16,
    backgroundColor: colors.outline,
  },
  on: { alignItems: 'flex-end', backgroundColor: colors.text },
  thumb: {
    width: 24,
    height: 24,
    borderRadius: 12,
    backgroundColor: colors.background,
  },
});
