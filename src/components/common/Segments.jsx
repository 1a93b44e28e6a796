import { StyleSheet, View } from 'react-native';
import { Text, TouchableRipple } from 'react-native-paper';
import { colors, fontScaleCaps, sizes } from '../../config/theme';

/** @param {{value: string, label: string}[]} props.options */
export default function Segments({
  label,
  options,
  value,
  onChange,
  snug,
  style,
}) {
  return (
    <View role="radiogroup" aria-label={label} style={[styles.group, style]}>
      {options.map(option => {
        const chosen = option.value === value;
        return (
          <TouchableRipple
            key={option.value}
            role="radio"
            aria-checked={chosen}
            style={[
              styles.segment,
              snug && styles.snug,
              chosen && styles.chosen,
            ]}
            onPress={() => onChange(option.value)}
          >
            <Text
              variant="titleMedium"
              maxFontSizeMultiplier={fontScaleCaps.fixed}
              style={chosen && styles.chosenLabel}
            >
              {option.label}
            </Text>
          </TouchableRipple>
        );
      })}
      <View style={styles.outline} />
    </View>
  );
}

const styles = StyleSheet.create({
  group: {
    flexDirection: 'row',
    borderRadius: sizes.radius,
    overflow: 'hidden',
  },
  snug: { flexBasis: 'auto', minWidth: sizes.touch },
  segment: {
    flexGrow: 1,
    flexBasis: 0,
    height: sizes.touch,
    alignItems: 'center',
    justifyContent: 'center',
  },
  chosen: { backgroundColor: colors.text },
  chosenLabel: { color: colors.textOnFill },
  // Drawn over the segments, so that it takes nothing from their height.
  outline: {
    ...StyleSheet.absoluteFill,
    pointerEvents: 'none',
    borderRadius: sizes.radius,
    borderWidth: sizes.border,
    borderColor: colors.outline,
  },
});
