import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, TouchableRipple } from 'react-native-paper';
import { colors, sizes } from '../../config/theme';
import Glyph from '../common/Glyph';

export default memo(function StepChip({
  index,
  width,
  label,
  result,
  spoken,
  tone,
  icon,
  current,
  onPress,
}) {
  const fill = current ? colors.text : colors[tone];
  const color = fill ? colors.textOnFill : colors.text;
  return (
    <TouchableRipple
      borderless

      role="tab"
      aria-selected={current}
      aria-label={[label, result, spoken].filter(Boolean).join(', ')}
      style={[
        styles.chip,
        { width },
        fill && { backgroundColor: fill, borderColor: fill },
      ]}
      onPress={() => onPress(index)}
    >
      <View style={styles.content}>
        <Text variant="titleSmall" allowFontScaling={false} style={{ color }}>
          {label}
        </Text>
        {result && (
          <View style={styles.result}>
            {icon && <Glyph name={icon} size={14} color={color} />}
            <Text
              variant="labelSmall"
              allowFontScaling={false}
              style={{ color }}
            >
              {result}
            </Text>
          </View>
        )}
      </View>
    </TouchableRipple>
  );
});

const styles = StyleSheet.create({
  chip: {
    height: sizes.touch,
    justifyContent: 'center',
    marginRight: sizes.gap,
    borderRadius: 10,
    borderWidth: sizes.border,
    borderColor: colors.outline,
  },
  content: { alignItems: 'center' },
  result: { flexDirection: 'row', alignItems: 'center', gap: 2 },
});
