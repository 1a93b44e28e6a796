import { Path, Rect, Svg } from 'react-native-svg';
import { colors } from '../../config/theme';

// The same drawing as assets/logo.svg.
export default function Logo({ size }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 96 96">
      <Rect x={38} y={4} width={20} height={10} rx={3} fill={colors.text} />
      <Rect
        x={24}
        y={14}
        width={48}
        height={75}
        rx={10}
        fill="none"
        stroke={colors.text}
        strokeWidth={6}
      />
      <Rect x={31} y={49} width={34} height={33} rx={5} fill={colors.green} />
      <Path
        d="M39 66l7 7 12-14"
        fill="none"
        stroke={colors.textOnFill}
        strokeWidth={5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
