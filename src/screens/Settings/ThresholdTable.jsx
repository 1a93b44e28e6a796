import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import layout from '../../components/layout/styles';
import { CHEMISTRIES } from '../../config/chemistries';
import { STATUS_ADVICE } from '../../config/statuses';
import { colors, fontScaleCaps } from '../../config/theme';
import { formatCentivolts, formatRange } from '../../utils/volts';

const COLUMNS = [
  {
    ...STATUS_ADVICE.DEEP_LOW,
    textFor: c => `< ${formatCentivolts(c.deepLowBelow)}`,
  },
  {
    ...STATUS_ADVICE.STORAGE,
    textFor: c => formatRange(c.storageMin, c.storageMax),
  },
  {
    ...STATUS_ADVICE.CHARGED,
    textFor: c => `≥ ${formatCentivolts(c.chargedFrom)}`,
  },
];

function Cell(props) {
  return (
    <Text
      variant="labelSmall"
      maxFontSizeMultiplier={fontScaleCaps.fixed}
      {...props}
    />
  );
}

export default function ThresholdTable() {
  return (
    <View style={[layout.panel, styles.table]}>
      <View aria-hidden style={styles.row}>
        <View style={styles.name} />
        {COLUMNS.map(({ name, tone }) => (
          <Cell
            key={name}
            variant="titleSmall"
            style={[styles.value, { color: colors[tone] }]}
          >
            {name}
          </Cell>
        ))}
      </View>
      {Object.values(CHEMISTRIES).map(chemistry => (
        <View
          key={chemistry.name}
          accessible
          role="group"
          aria-label={[
            chemistry.name,
            ...COLUMNS.map(
              ({ name, textFor }) => `${name} ${textFor(chemistry)}`,
            ),
          ].join(', ')}
          style={styles.row}
        >
          <Cell variant="titleSmall" style={styles.name}>
            {chemistry.name}
          </Cell>
          {COLUMNS.map(({ name, textFor }) => (
            <Cell key={name} style={styles.value}>
              {textFor(chemistry)}
            </Cell>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  table: { gap: 14, paddingVertical: 16 },
  row: { flexDirection: 'row', alignItems: 'center' },
  name: { flex: 3 },
  value: { flex: 5, textAlign: 'center' },
});
