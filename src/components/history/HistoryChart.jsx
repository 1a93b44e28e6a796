import { memo, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  CHART_RANGES,
  describeSeries,
  openingRange,
  seriesOf,
} from '../../utils/chartSeries';
import Caption from '../common/Caption';
import MutedText from '../common/MutedText';
import Segments from '../common/Segments';
import layout from '../layout/styles';
import VoltagePlot, { PLOT_HEIGHT } from './VoltagePlot';

const RANGES = Object.entries(CHART_RANGES).map(([value, { label }]) => ({
  value,
  label,
}));

export default memo(function HistoryChart({ logs, chemistry, now }) {
  const [range, setRange] = useState(() => openingRange(logs, now));
  const [width, setWidth] = useState(0);
  const series = useMemo(() => seriesOf(logs, range, now), [logs, range, now]);
  const summary = describeSeries(series.points, range);

  return (
    <View style={layout.stack}>
      <View style={styles.head}>
        <View style={layout.fill}>
          <Caption role="heading">Volts per cell</Caption>
        </View>
        <Segments
          snug
          label="Chart range"
          options={RANGES}
          value={range}
          style={styles.ranges}
          onChange={setRange}
        />
      </View>
      <View
        accessible
        role="img"
        aria-label={`Chart: ${summary}`}
        style={styles.plot}
        onLayout={event => setWidth(event.nativeEvent.layout.width)}
      >
        {width > 0 && (
          <VoltagePlot
            series={series}
            chemistry={chemistry}
            now={now}
            width={width}
          />
        )}
        {series.points.length === 0 && (
          <MutedText allowFontScaling={false} style={styles.empty}>
            {summary}
          </MutedText>
        )}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  head: { flexDirection: 'row', alignItems: 'center', marginTop: 4 },
  ranges: { width: 208, marginTop: 8 },
  plot: { height: PLOT_HEIGHT },
  empty: {
    position: 'absolute',
    left: 40,
    right: 0,
    top: '58%',
    textAlign: 'center',
  },
});
