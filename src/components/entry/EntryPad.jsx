import { useFocusEffect } from '@react-navigation/native';
import { Keyboard, StyleSheet, View } from 'react-native';
import { colors, sizes } from '../../config/theme';
import { problemBanner } from '../../utils/voltageEntry';
import AdviceBanner from '../cards/AdviceBanner';
import ActionButton from '../common/ActionButton';
import layout from '../layout/styles';
import DigitKeys from './DigitKeys';
import ModeToggle from './ModeToggle';
import Readout from './Readout';
import shared from './styles';
import useEntryLayout, { NUMPAD } from './useEntryLayout';

const dismissKeyboard = () => Keyboard.dismiss();

/**
 * Readout, preview and numpad. Its children are the numpad's last row.
 * @param {object} props.judged from `judgeEntry` or `judgeCellEntry`
 */
export default function EntryPad({
  judged,
  problem,
  strip,
  mode,
  onMode,
  onKey,
  onRetire,
  children,
}) {
  const { readoutSize, dense, sideBySide } = useEntryLayout({
    hasStrip: Boolean(strip),
    hasToggle: Boolean(mode),
  });
  useFocusEffect(dismissKeyboard);

  return (
    <>
      <View style={[styles.top, dense && styles.denseTop]}>
        {strip}
        <View style={[layout.fill, sideBySide && styles.sideBySide]}>
          {mode && (
            <View style={sideBySide && styles.narrowToggle}>
              <ModeToggle
                mode={mode}
                betterMode={judged.betterMode}
                onChange={onMode}
              />
            </View>
          )}
          <Readout text={judged.readout} size={readoutSize} />
        </View>
        <AdviceBanner
          dense={dense}
          banner={problem ? problemBanner(problem) : judged.banner}
        >
          {judged.mayBeDead && (
            <ActionButton
              small
              tight
              accessibilityLabel="Retire pack"
              style={styles.retire}
              onPress={onRetire}
            >
              Retire
            </ActionButton>
          )}
        </AdviceBanner>
      </View>
      <View testID="numpad" style={styles.numpad}>
        <DigitKeys onKey={onKey} />
        <View style={shared.keyRow}>{children}</View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  top: {
    flex: 1,
    gap: sizes.gap,
    paddingHorizontal: sizes.gutter,
    paddingVertical: 4,
  },
  denseTop: { gap: 2, paddingTop: 0, paddingBottom: 0 },
  sideBySide: { flexDirection: 'row', alignItems: 'center' },
  narrowToggle: { width: '55%' },
  retire: { borderWidth: 0, backgroundColor: colors.divider },
  numpad: {
    height: `${NUMPAD.share * 100}%`,
    minHeight: NUMPAD.minHeight,
    paddingHorizontal: sizes.gutter - 3,
  },
});
