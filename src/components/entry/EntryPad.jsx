import { useFocusEffect } from '@react-navigation/native';
import { Keyboard, StyleSheet, View } from 'react-native';
import { colors, sizes } from '../../config/theme';
import { problemBanner } from '../../utils/voltageEntry';
import AdviceBanner from '../cards/AdviceBanner';
import ActionButton from '../common/ActionButton';
import DigitKeys from './DigitKeys';
import EntryDisplay from './EntryDisplay';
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
  const fit = useEntryLayout({
    hasStrip: Boolean(strip),
    hasToggle: Boolean(mode),
  });
  useFocusEffect(dismissKeyboard);

  return (
    <>
      <View style={[styles.top, fit.dense && styles.denseTop]}>
        {strip}
        <EntryDisplay
          readout={judged.readout}
          mode={mode}
          betterMode={judged.betterMode}
          onMode={onMode}
          fit={fit}
        />
        <AdviceBanner
          dense={fit.dense}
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
      <View
        testID="numpad"
        style={[styles.numpad, !fit.dense && styles.roomyNumpad]}
      >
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
  retire: { width: 76, borderWidth: 0, backgroundColor: colors.divider },
  roomyNumpad: { marginBottom: 6 },
  numpad: {
    height: `${NUMPAD.share * 100}%`,
    minHeight: NUMPAD.minHeight,
    paddingHorizontal: sizes.gutter - 3,
  },
});
