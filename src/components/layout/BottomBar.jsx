import { StyleSheet, View } from 'react-native';
import { sizes } from '../../config/theme';

/** A screen's main actions, under any `notices`, which so cover nothing. */
export default function BottomBar({ notices, stacked, children }) {
  return (
    <View style={styles.bar}>
      {notices}
      {children && (
        <View style={[styles.actions, !stacked && styles.inRow]}>
          {children}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: sizes.gap, padding: sizes.gutter, paddingTop: sizes.gap },
  actions: { gap: sizes.gap },
  inRow: { flexDirection: 'row' },
});
