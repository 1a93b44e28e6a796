import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import MutedText from '../common/MutedText';

// Text, not an input, so that the system keyboard has nothing to open for.
export default function Readout({ text, size }) {
  const figures = { fontSize: size, lineHeight: size * 1.1 };
  const unit = { fontSize: Math.max(16, size * 0.4) };
  return (
    <View style={styles.frame}>
      <Text
        testID="readout"
        variant="displayLarge"
        allowFontScaling={false}
        style={figures}
      >
        {text || '–.––'}
        <MutedText
          variant="labelMedium"
          allowFontScaling={false}
          style={[unit, { lineHeight: figures.lineHeight }]}
        >
          {' V'}
        </MutedText>
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
