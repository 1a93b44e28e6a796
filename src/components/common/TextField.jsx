import { StyleSheet, View } from 'react-native';
import { Text, TextInput } from 'react-native-paper';
import { colors, sizes } from '../../config/theme';
import Announced from './Announced';
import Glyph from './Glyph';
import MutedText from './MutedText';

export default function TextField({ label, unit, error, style, ...props }) {
  return (
    <View style={style}>
      <View style={styles.box}>
        <TextInput
          mode="outlined"
          aria-label={label}
          error={Boolean(error)}
          keyboardAppearance="dark"
          placeholderTextColor={colors.grey}
          selectionColor={colors.grey}
          cursorColor={colors.text}
          outlineStyle={styles.outline}
          style={[styles.input, props.multiline && styles.multiline]}
          {...props}
        />
        {/* Paper's own affix is hidden while the field is empty. */}
        {unit && <MutedText style={styles.unit}>{unit}</MutedText>}
      </View>
      {error && (
        <Announced message={error} style={styles.error}>
          <Glyph name="alert-circle-outline" size={18} />
          <Text variant="labelSmall" style={styles.errorText}>
            {error}
          </Text>
        </Announced>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { justifyContent: 'center' },
  input: { fontSize: 20 },
  multiline: { minHeight: 96 },
  outline: { borderRadius: sizes.radius, borderWidth: sizes.border },
  unit: { position: 'absolute', right: 16, pointerEvents: 'none' },
  error: { flexDirection: 'row', gap: 4, marginTop: 6, marginHorizontal: 4 },
  errorText: { flex: 1 },
});
