import { StyleSheet, View } from 'react-native';
import { Text, TouchableRipple } from 'react-native-paper';
import { colors, sizes } from '../../config/theme';
import Glyph from './Glyph';
import MutedText from './MutedText';

export default function ListRow({ icon, title, detail, children, ...props }) {
  return (
    <TouchableRipple role="button" {...props}>
      <View style={styles.row}>
        <Glyph name={icon} />
        <View style={styles.text}>
          <Text variant="titleMedium">{title}</Text>
          {detail && <MutedText variant="bodySmall">{detail}</MutedText>}
        </View>
        {children}
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: sizes.gutter,
    minHeight: 60,
    paddingVertical: sizes.gap,
    paddingHorizontal: 4,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
  text: { flex: 1 },
});
