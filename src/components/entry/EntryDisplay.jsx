import { StyleSheet, View } from 'react-native';
import { MODE_NAMES } from '../../config/statuses';
import ActionButton from '../common/ActionButton';
import layout from '../layout/styles';
import ModeToggle from './ModeToggle';
import Readout from './Readout';

const SIZE_BESIDE_OFFER = 44;

/** The mode toggle, the readout, and the offer to switch to `betterMode`. */
export default function EntryDisplay({
  readout,
  mode,
  betterMode,
  onMode,
  fit,
}) {
  const { readoutSize, sideBySide } = fit;
  const size = betterMode
    ? Math.min(readoutSize, SIZE_BESIDE_OFFER)
    : readoutSize;
  // One row has no room for both, and the offer does all that the toggle could.
  const showsToggle = mode && !(sideBySide && betterMode);
  return (
    <View style={[layout.fill, sideBySide && styles.row]}>
      {showsToggle && (
        <ModeToggle
          value={mode}
          style={sideBySide && styles.narrowToggle}
          onChange={onMode}
        />
      )}
      <View style={[layout.fill, styles.row]}>
        <Readout text={readout} size={size} />
        {betterMode && (
          <ActionButton
            small
            primary
            tight={fit.dense}
            style={styles.offer}
            onPress={() => onMode(betterMode)}
          >
            {`Switch to ${MODE_NAMES[betterMode]}`}
          </ActionButton>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-evenly',
  },
  narrowToggle: { width: '55%' },
  offer: { minWidth: 144, borderWidth: 0 },
});
