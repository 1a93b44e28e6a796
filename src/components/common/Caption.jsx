import { StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';
import { colors, sizes } from '../../config/theme';

export default function Caption(props) {
  return <Text variant="titleSmall" style={styles.caption} {...props} />;
}

const styles = StyleSheet.create({
  caption: {
    marginTop: 16,
    marginBottom: sizes.gap,
    marginHorizontal: 4,
    color: colors.secondaryText,
    textTransform: 'uppercase',
  },
});
