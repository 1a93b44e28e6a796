import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { colors, fontScaleCaps, sizes } from '../../config/theme';
import ActionButton from './ActionButton';
import Announced from './Announced';
import Glyph from './Glyph';

/** A message in the flow of the layout. It draws nothing without one. */
export default function Notice({
  message,
  icon = 'alert-circle-outline',
  tone,
  actionLabel,
  onAction,
}) {
  if (!message) {
    return null;
  }
  const color = colors[tone ?? 'text'];
  return (
    <View style={[styles.notice, { borderColor: color }]}>
      <Glyph name={icon} color={color} />
      <Announced message={message} style={styles.message}>
        <Text variant="labelMedium" maxFontSizeMultiplier={fontScaleCaps.tile}>
          {message}
        </Text>
      </Announced>
      {actionLabel && (
        <ActionButton small style={styles.action} onPress={onAction}>
          {actionLabel}
        </ActionButton>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.touch,
    paddingLeft: sizes.gutter,
    borderRadius: sizes.radius,
    borderWidth: sizes.border,
  },
  message: { flex: 1, padding: sizes.gap },
  action: { margin: 2, borderWidth: 0, backgroundColor: colors.divider },
});
