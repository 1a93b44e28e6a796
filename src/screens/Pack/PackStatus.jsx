import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import AdviceBanner from '../../components/cards/AdviceBanner';
import Glyph from '../../components/common/Glyph';
import Notice from '../../components/common/Notice';
import layout from '../../components/layout/styles';
import {
  DEAD_CELL_ADVICE,
  UNBALANCED_ADVICE,
  UNLOGGED_ADVICE,
} from '../../config/statuses';
import { verdictFor } from '../../utils/advice';
import { hasDeadCell, isUnbalanced } from '../../utils/cellCheck';
import { formatDuration, formatMoment, msSince } from '../../utils/time';
import { formatVolts } from '../../utils/volts';

const UNLOGGED = { ...UNLOGGED_ADVICE, title: UNLOGGED_ADVICE.action };

const describeCheck = ({ lowestCell, lowestVolts, spreadVolts }) =>
  `Cell ${lowestCell} is lowest at ${formatVolts(lowestVolts)} V, ${formatVolts(spreadVolts)} V under the highest.`;

export default function PackStatus({
  pack,
  latest,
  chargedSince,
  now,
  onRetire,
}) {
  const check = latest?.cellCheck;
  const isDead = hasDeadCell(check);
  return (
    <>
      {pack.archived && (
        <Notice icon="archive-outline" message="Retired. It gets no alerts." />
      )}
      <AdviceBanner
        banner={latest ? verdictFor(pack, latest.log, check) : UNLOGGED}
      />
      {chargedSince && (
        <View accessible style={[layout.row, styles.timer]}>
          <Glyph name="timer-outline" />
          <Text variant="bodyMedium" style={layout.fill}>
            Charged since {formatMoment(chargedSince, now)}
          </Text>
          <Text variant="titleMedium">
            {formatDuration(msSince(chargedSince, now))}
          </Text>
        </View>
      )}
      {(isDead || isUnbalanced(check)) && (
        <Notice
          tone="yellow"
          icon={(isDead ? DEAD_CELL_ADVICE : UNBALANCED_ADVICE).icon}
          message={describeCheck(check)}
          actionLabel={isDead && !pack.archived && 'Retire it'}
          onAction={onRetire}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  timer: { alignItems: 'center', padding: 4 },
});
