import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import MutedText from '../common/MutedText';
import layout from '../layout/styles';

export default function FigureCard({ figure, name, half }) {
  return (
    <View
      accessible
      testID="figure"
      style={[layout.panel, styles.card, half && styles.half]}
    >
      <Text variant="headlineSmall">{figure}</Text>
      <MutedText variant="bodySmall">{name}</MutedText>
    </View>
  );
}

const styles = StyleSheet.create({
  half: { flexBasis: '40%' },
  card: { flexGrow: 1, gap: 0, paddingVertical: 8, paddingHorizontal: 10 },
});
