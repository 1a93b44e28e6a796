import { StyleSheet, View } from 'react-native';
import { Text, TextInput } from 'react-native-paper';
import { colors, sizes } from '../../config/theme';
import Announced from './Announced';
import Glyph from './Glyph';

export default function TextField({ label, unit, error, style, ...props }) {
  return (
    <View style={style}>
      <TextInput
        mode="outlined"
        aria-label={label}
        error={Boolean(error)}
        keyboardAppearance="dark"
        placeholderTextColor={colors.grey}
        selectionColor={colors.outline}
        cursorColor={colors.text}
        outlineStyle={styles.outline}
        style={[styles.input, props.multiline && styles.multiline]}
        right={unit && <TextInput.Affix text={unit} />}
        {...props}
      />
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
  input: { fontSize: 20 },
  multiline: { minHeight: 96 },
  outline: { borderRadius: sizes.radius, borderWidth: sizes.border },
  error: { flexDirection: 'row', gap: 4, marginTop: 6, marginHorizontal: 4 },
  errorText: { flex: 1 },
});
