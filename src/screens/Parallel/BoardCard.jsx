import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import FactRow from '../../components/common/FactRow';
import MutedText from '../../components/common/MutedText';
import layout from '../../components/layout/styles';
import { sizes } from '../../config/theme';
import { countOf, describeKind, formatNumber } from '../../utils/formatters';
import { byLabel } from '../../utils/labels';
import { formatCentivolts } from '../../utils/volts';
import MarkButtons from '../Pack/MarkButtons';

export default function BoardCard({ group, disabled, onMark }) {
  const { capacityMah, ampsAt1C } = group;
  const members = [...group.members].sort((a, b) => byLabel(a.pack, b.pack));
  const packIds = members.map(({ pack }) => pack.id);
  return (
    <View testID="board" style={[layout.panel, styles.card]}>
      <View style={styles.head}>
        <Text variant="titleLarge">
          {describeKind(members[0].pack)} · {countOf(members.length, 'pack')}
        </Text>
        <MutedText>
          {capacityMah
            ? `${formatNumber(capacityMah)} mAh · 1C is ${ampsAt1C} A`
            : 'Give each pack a capacity to see the 1C current'}
        </MutedText>
      </View>
      <View>
        {members.map(({ pack, perCell }) => (
          <FactRow
            key={pack.id}
            name={pack.label}
            fact={`${formatCentivolts(perCell)} V/cell`}
          />
        ))}
      </View>
      <View style={layout.row}>
        <MarkButtons
          small
          disabled={disabled}
          onMark={mode => onMark(packIds, mode)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: sizes.gap },
  head: { marginHorizontal: 4 },
});
