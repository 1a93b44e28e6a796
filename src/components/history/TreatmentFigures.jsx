import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatNumber } from '../../utils/formatters';
import { HOUR_MS } from '../../utils/time';
import { treatmentOf } from '../../utils/treatment';
import { formatVolts } from '../../utils/volts';
import FigureCard from '../cards/FigureCard';
import layout from '../layout/styles';

export default memo(function TreatmentFigures({ logs, now }) {
  const { charges, msFull, lowestVolts, deepLows } = treatmentOf(logs, now);
  const figures = [
    [charges === 1 ? 'Charge' : 'Charges', formatNumber(charges)],
    ['Spent full', `${formatNumber(Math.floor(msFull / HOUR_MS))} h`],
    ['Lowest V/cell', lowestVolts === null ? '–' : formatVolts(lowestVolts)],
    deepLows > 0 && ['Went deep low', `${formatNumber(deepLows)}×`],
  ].filter(Boolean);
  return (
    <View style={[layout.row, styles.figures]}>
      {figures.map(([name, figure]) => (
        <FigureCard
          key={name}
          name={name}
          figure={figure}
          half={figures.length === 4}
        />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({ figures: { flexWrap: 'wrap' } });
