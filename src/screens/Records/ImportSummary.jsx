import { View } from 'react-native';
import { Text } from 'react-native-paper';
import MutedText from '../../components/common/MutedText';
import layout from '../../components/layout/styles';
import { countOf, describeTotals } from '../../utils/formatters';

export default function ImportSummary({ plan }) {
  const { additions, totals, alreadyKnown, unused } = plan;
  return (
    <View style={layout.panel}>
      <Text variant="titleLarge">
        {additions.length > 0
          ? `Adds ${describeTotals(totals)}`
          : 'Nothing to add'}
      </Text>
      {alreadyKnown > 0 && (
        <MutedText>Already here: {countOf(alreadyKnown, 'reading')}</MutedText>
      )}
      {unused.length > 0 && (
        <MutedText>Unused columns: {unused.join(', ')}</MutedText>
      )}
    </View>
  );
}
