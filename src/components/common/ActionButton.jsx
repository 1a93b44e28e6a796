import { StyleSheet } from 'react-native';
import { Button } from 'react-native-paper';
import { colors, fontScaleCaps, sizes, theme } from '../../config/theme';

export default function ActionButton({
  primary,
  small,
  tight,
  grow,
  tone,
  disabled,
  style,
  ...props
}) {
  return (
    <Button
      compact
      mode={primary ? 'contained' : 'outlined'}
      disabled={disabled}
      maxFontSizeMultiplier={tight ? 1 : fontScaleCaps.fixed}
      style={[
        styles.button,
        primary && styles.primary,
        tone && { borderColor: colors[tone] },
        disabled && styles.disabled,
        grow && styles.grow,
        style,
      ]}
      contentStyle={small ? styles.smallContent : styles.content}
      labelStyle={[
        styles.label,
        small && styles.smallLabel,
        tight && styles.tightLabel,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    borderRadius: sizes.radius,
    borderWidth: sizes.border,
    borderColor: colors.outline,
  },
  primary: { borderColor: colors.text },
  disabled: { borderColor: colors.outline, borderStyle: 'dashed' },
  grow: { flexGrow: 1, flexShrink: 1 },
  content: { height: sizes.button },
  smallContent: { height: sizes.touch },
  label: { marginHorizontal: sizes.gutter },
  smallLabel: theme.fonts.labelMedium,
  tightLabel: { ...theme.fonts.labelMedium, marginHorizontal: 4 },
});
