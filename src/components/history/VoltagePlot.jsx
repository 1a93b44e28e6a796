import { scaleLinear } from 'd3-scale';
import { Circle, Line, Polyline, Rect, Svg, Text } from 'react-native-svg';
import { CHEMISTRIES } from '../../config/chemistries';
import { STATUS, STATUS_ADVICE } from '../../config/statuses';
import { colors, theme } from '../../config/theme';
import { thin } from '../../utils/chartSeries';
import { formatDay } from '../../utils/time';
import { formatCentivolts, toVolts } from '../../utils/volts';

export const PLOT_HEIGHT = 200;

const MARGIN = { left: 40, right: 6, top: 8, bottom: 30 };
const HEADROOM_VOLTS = 0.02;
const COLUMN_WIDTH = 3;
const MAX_DOTS = 60;

function AxisLabel(props) {
  const { fontFamily, fontSize } = theme.fonts.bodySmall;
  return (
    <Text
      fill={colors.secondaryText}
      fontFamily={fontFamily}
      fontSize={fontSize}
      {...props}
    />
  );
}

export default function VoltagePlot({ series, chemistry, now, width }) {
  const { deepLowBelow, storageMin, storageMax, chargedFrom, full } =
    CHEMISTRIES[chemistry];
  const [left, right] = [MARGIN.left, width - MARGIN.right];
  const x = scaleLinear([series.start, series.end], [left, right]);
  const points = thin(series.points, ({ time }) =>
    Math.floor(x(time) / COLUMN_WIDTH),
  );

  const shown = [
    toVolts(deepLowBelow),
    toVolts(full),
    ...points.map(p => p.volts),
  ];
  const y = scaleLinear(
    [Math.min(...shown) - HEADROOM_VOLTS, Math.max(...shown) + HEADROOM_VOLTS],
    [PLOT_HEIGHT - MARGIN.bottom, MARGIN.top],
  );
  const level = centivolts => y(toVolts(centivolts));
  // A dead cell stretches the scale until the band is too thin to label.
  const bandHeight = level(storageMin) - level(storageMax);
  const bandEnds =
    bandHeight >= theme.fonts.bodySmall.lineHeight
      ? [storageMax, storageMin]
      : [];
  const isSparse = points.length <= MAX_DOTS;
  const dots = points.filter(
    point =>
      isSparse || point.status === STATUS.DEEP_LOW || point === points.at(-1),
  );

  return (
    <Svg aria-hidden width={width} height={PLOT_HEIGHT}>
      {/* A long history fades to a shaded band, under the limits. */}
      <Polyline
        points={points.map(p => `${x(p.time)},${y(p.volts)}`).join(' ')}
        fill="none"
        stroke={colors.text}
        strokeOpacity={isSparse ? 1 : 0.3}
        strokeWidth={isSparse ? 1.5 : COLUMN_WIDTH}
        strokeLinejoin="round"
      />
      <Rect
        x={left}
        y={level(storageMax)}
        width={right - left}
        height={bandHeight}
        fill={colors.green}
        opacity={0.3}
      />
      {[
        [chargedFrom, colors.red],
        [deepLowBelow, colors.yellow],
      ].map(([limit, color]) => (
        <Line
          key={limit}
          x1={left}
          x2={right}
          y1={level(limit)}
          y2={level(limit)}
          stroke={color}
          strokeDasharray="4 4"
        />
      ))}
      {[chargedFrom, ...bandEnds, deepLowBelow].map(limit => (
        <AxisLabel key={limit} x={2} y={level(limit) + 5}>
          {formatCentivolts(limit)}
        </AxisLabel>
      ))}
      {dots.map(point => (
        <Circle
          key={point.id}
          cx={x(point.time)}
          cy={y(point.volts)}
          r={4}
          fill={colors[STATUS_ADVICE[point.status].tone]}
        />
      ))}
      <AxisLabel x={left} y={PLOT_HEIGHT - 6}>
        {formatDay(series.start, now)}
      </AxisLabel>
      <AxisLabel x={right} y={PLOT_HEIGHT - 6} textAnchor="end">
        {series.end > now ? formatDay(series.end, now) : 'Today'}
      </AxisLabel>
    </Svg>
  );
}
