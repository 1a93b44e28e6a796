import { StyleSheet } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { colors, sizes } from '../../config/theme';
import Glyph from './Glyph';

export default function IconAction({ icon, label, primary, color, onPress }) {
  return (
    <TouchableRipple
      borderless
      role="button"
      aria-label={label}
      rippleColor={primary ? colors.grey : undefined}
      style={[styles.button, primary && styles.primary]}
      onPress={onPress}
    >
      <Glyph
        name={icon}
        size={primary ? 32 : 26}
        color={primary ? colors.textOnFill : color}
      />
    </TouchableRipple>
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
});
