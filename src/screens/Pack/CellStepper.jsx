import { StyleSheet, View } from 'react-native';
import { Text, TouchableRipple } from 'react-native-paper';
import Announced from '../../components/common/Announced';
import Glyph from '../../components/common/Glyph';
import MutedText from '../../components/common/MutedText';
import { CHEMISTRIES } from '../../config/chemistries';
import { LIMITS } from '../../config/limits';
import { colors, sizes } from '../../config/theme';
import { isWithin } from '../../utils/collections';
import { formatCentivolts } from '../../utils/volts';

function Step({ icon, label, to, onChange }) {
  const disabled = !isWithin(to, LIMITS.cellCount);
  return (
    <TouchableRipple
      borderless
      role="button"
      aria-label={label}
      disabled={disabled}
      style={[styles.step, disabled && styles.disabled]}
      onPress={() => onChange(to)}
    >
      <Glyph
        name={icon}
        size={28}
        color={disabled ? colors.outline : colors.text}
      />
    </TouchableRipple>
  );
}

export default function CellStepper({ chemistry, value, onChange }) {
  const full = formatCentivolts(CHEMISTRIES[chemistry].full * value);
  return (
    <View style={styles.stepper}>
      <Step
        icon="minus"
        label="Fewer cells"
        to={value - 1}
        onChange={onChange}
      />
      <Announced message={`${value}S`} style={styles.value}>
        <Text variant="headlineMedium">{value}S</Text>
        <MutedText variant="bodySmall">Full at {full} V</MutedText>
      </Announced>
      <Step icon="plus" label="More cells" to={value + 1} onChange={onChange} />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center' },
  value: { flex: 1, alignItems: 'center' },
  step: {
    width: 88,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: sizes.radius,
    borderWidth: sizes.border,
    borderColor: colors.outline,
  },
  disabled: { borderStyle: 'dashed' },
});
