import { memo, useState } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { BaseButton } from 'react-native-gesture-handler';
import { Text } from 'react-native-paper';
import { colors, fontScaleCaps, sizes } from '../../config/theme';
import Glyph from '../common/Glyph';

/** @param {'digit' | 'plain' | 'primary'} [props.look] */
export default memo(function NumpadKey({
  text,
  icon,
  label = text,
  look = 'digit',
  span = 1,
  disabled = false,
  onPress,
  onLongPress,
}) {
  const [pressed] = useState(() => new Animated.Value(0));
  return (
    // The gap between faces belongs to the keys, so no tap falls between two.
    // Not exclusive, so a thumb that lands before the other lifts still types.
    <BaseButton
      accessible
      accessibilityRole="button"
      accessibilityLabel={label}
      accessibilityState={{ disabled }}
      enabled={!disabled}
      exclusive={false}
      rippleColor={colors.clear}
      style={{ flex: span }}
      onActiveStateChange={active => pressed.setValue(active ? 0.5 : 0)}
      onLongPress={onLongPress}
      onPress={onPress}
    >
      <View style={[styles.face, styles[look], disabled && styles.disabled]}>
        <Animated.View style={[styles.highlight, { opacity: pressed }]} />
        {icon ? (
          <Glyph name={icon} size={34} />
        ) : (
          <Text
            variant={look === 'digit' ? 'headlineLarge' : 'headlineSmall'}
            maxFontSizeMultiplier={fontScaleCaps.fixed}
            style={[
              look === 'primary' && styles.primaryText,
              disabled && styles.disabledText,
            ]}
          >
            {text}
          </Text>
        )}
      </View>
    </BaseButton>
  );
});

const styles = StyleSheet.create({
  face: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    margin: 3,
    borderRadius: sizes.radius,
    borderWidth: 1,
    borderColor: colors.outline,
    overflow: 'hidden',
  },
  digit: { backgroundColor: colors.raised },
  plain: { backgroundColor: colors.background },
  primary: { backgroundColor: colors.text, borderColor: colors.text },
  disabled: {
    backgroundColor: colors.background,
    borderColor: colors.outline,
    borderStyle: 'dashed',
  },
  highlight: { ...StyleSheet.absoluteFill, backgroundColor: colors.grey },
  primaryText: { color: colors.textOnFill },
  disabledText: { color: colors.grey },
});
