import { Pressable, StyleSheet } from 'react-native';
import { colors, sizes } from '../../config/theme';
import Glyph from './Glyph';

// Not Paper's IconButton: this is in every row of a history, and that one mixes
// its colours anew on each render.
export default function IconAction({ icon, label, primary, color, onPress }) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      style={({ pressed }) => [
        styles.button,
        primary && styles.primary,
        pressed && styles.pressed,
      ]}
      onPress={onPress}
    >
      <Glyph
        name={icon}
        size={primary ? 32 : 26}
        color={primary ? colors.textOnFill : color}
      />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touch,
    height: sizes.touch,
    borderRadius: sizes.radius,
    alignItems: 'center',
    justifyContent: 'center',
  },
  primary: {
    width: sizes.key,
    height: sizes.button + 2 * sizes.border,
    backgroundColor: colors.text,
  },
  pressed: { backgroundColor: colors.outline },
});
