import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { RectButton, Swipeable } from 'react-native-gesture-handler';
import { Text } from 'react-native-paper';
import { MARK_NAMES, STATUS_ADVICE } from '../../config/statuses';
import { colors, sizes } from '../../config/theme';
import { formatMoment } from '../../utils/time';
import { formatVolts } from '../../utils/volts';
import Glyph from '../common/Glyph';
import IconAction from '../common/IconAction';
import MutedText from '../common/MutedText';

const ACCESSIBILITY_ACTIONS = [{ name: 'delete', label: 'Delete reading' }];

const renderDeleteHint = () => (
  <View aria-hidden style={styles.deleteHint}>
    <Glyph name="trash-can-outline" size={28} color={colors.textOnFill} />
  </View>
);

/** @param {(log) => Promise<unknown>} props.onDelete */
export default memo(function ReadingRow({
  log,
  now,
  onEdit,
  onNote,
  onDelete,
}) {
  const { name, icon, tone } = STATUS_ADVICE[log.status];
  const mark = MARK_NAMES[log.entryMode];
  const title = mark ? `Marked ${mark}` : name;
  const perCell = formatVolts(log.perCellVolts);
  const total = formatVolts(log.totalVolts);
  const when = formatMoment(log.loggedAt, now);
  const details = [
    log.editedAt ? `${when} · edited` : when,
    log.cellVolts && `Cells ${log.cellVolts.map(formatVolts).join(' ')}`,
    log.note && `“${log.note}”`,
  ].filter(Boolean);

  // A row that is still here afterwards was not deleted, and slides back.
  const deleteOnSwipe = (_, row) => onDelete(log).then(() => row.close());

  return (
    <Swipeable
      overshootRight={false}
      rightThreshold={80}
      renderRightActions={renderDeleteHint}
      childrenContainerStyle={styles.row}
      onSwipeableOpen={deleteOnSwipe}
    >
      <RectButton
        accessible
        testID="reading"
        accessibilityRole="button"
        accessibilityLabel={[
          title,
          `${perCell} volts per cell`,
          `${total} volts`,
          ...details,
        ].join(', ')}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        underlayColor={colors.text}
        style={styles.reading}
        onAccessibilityAction={() => onDelete(log)}
        onPress={() => onEdit(log)}
      >
        <Glyph name={icon} color={colors[tone]} />
        <View style={styles.what}>
          <Text variant="titleMedium">{title}</Text>
          <MutedText variant="bodySmall">{details.join('\n')}</MutedText>
        </View>
        <View style={styles.volts}>
          <Text variant="titleMedium">{perCell} V/cell</Text>
          <MutedText variant="bodySmall">{total} V</MutedText>
        </View>
      </RectButton>
      <IconAction
        icon={log.note ? 'note-edit' : 'note-plus-outline'}
        label={log.note ? 'Edit note' : 'Add note'}
        color={colors.grey}
        onPress={() => onNote(log)}
      />
    </Swipeable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    borderBottomWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.background,
  },
  reading: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: sizes.gap,
    minHeight: 60,
    paddingVertical: sizes.gap,
    paddingHorizontal: 4,
  },
  what: { flex: 1 },
  volts: { alignItems: 'flex-end', maxWidth: '45%' },
  deleteHint: {
    width: 120,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.text,
  },
});
