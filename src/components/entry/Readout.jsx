import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { colors } from '../../config/theme';
import MutedText from '../common/MutedText';

const sized = fontSize => ({ fontSize, lineHeight: fontSize * 1.15 });

// Text, not an input, so that the system keyboard has nothing to open for.
export default function Readout({ text, size }) {
  return (
    <View accessible style={styles.readout}>
      <Text
        testID="readout"
        variant="displayLarge"
        allowFontScaling={false}
        style={[sized(size), !text && styles.blank]}
      >
        {text || '-.--'}
      </Text>
      <MutedText
        variant="displayLarge"
        allowFontScaling={false}
        style={sized(Math.max(16, size * 0.4))}
      >
        V
      </MutedText>
    </View>
  );
}

const styles = StyleSheet.create({
  readout: { flexDirection: 'row', alignItems: 'baseline', gap: 6 },
  blank: { color: colors.grey },
});
