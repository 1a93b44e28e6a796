import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { sizes } from '../../config/theme';
import MutedText from './MutedText';

export default function FactRow({ name, fact }) {
  return (
    <View accessible style={styles.row}>
      <Text variant="labelMedium" style={styles.text}>
        {name}
      </Text>
      <MutedText style={styles.text}>{fact}</MutedText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: sizes.gutter,
    padding: 4,
  },
  text: { flexShrink: 1 },
});
