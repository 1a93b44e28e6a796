import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes } from '../../config/theme';

export const NUMPAD = { share: 0.55, minHeight: 5 * sizes.key };

const ROW = sizes.touch + sizes.gap;

/** How to fit what is above the numpad, whose keys never shrink. */
export default function useEntryLayout({ hasStrip, hasToggle }) {
  const { top, bottom } = useSafeAreaInsets();
  const height = useWindowDimensions().height - top - bottom;
  const numpad = Math.max(height * NUMPAD.share, NUMPAD.minHeight);
  const rows = [true, hasStrip, hasToggle].filter(Boolean).length;
  // What is left for the readout and the banner.
  const room = height - numpad - rows * ROW;

  if (room >= 190) {
    return { readoutSize: 88 };
  }
  if (room >= 150) {
    return { readoutSize: 64 };
  }
  return room >= 90 || !hasToggle
    ? { readoutSize: 46, dense: true }
    : { readoutSize: 38, dense: true, sideBySide: true };
}
