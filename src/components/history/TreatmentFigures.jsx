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
  return (
    <View style={[layout.row, styles.figures]}>
      <FigureCard figure={formatNumber(charges)} name="Charges" />
      <FigureCard
        figure={`${formatNumber(Math.floor(msFull / HOUR_MS))} h`}
        name="Spent full"
      />
      <FigureCard
        figure={lowestVolts ? formatVolts(lowestVolts) : '–'}
        name="Lowest V/cell"
      />
      {deepLows > 0 && (
        <FigureCard figure={`${formatNumber(deepLows)}×`} name="Deep low" />
      )}
    </View>
  );
});

const styles = StyleSheet.create({ figures: { flexWrap: 'wrap' } });
