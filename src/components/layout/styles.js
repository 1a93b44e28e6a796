import { StyleSheet } from 'react-native';
import { colors, sizes } from '../../config/theme';

export default StyleSheet.create({
  fill: { flex: 1 },
  content: { paddingHorizontal: sizes.gutter, paddingBottom: sizes.gutter },
  row: { flexDirection: 'row', gap: sizes.gap },
  stack: { gap: sizes.gap },
  panel: {
    gap: sizes.gap,
    padding: sizes.gutter,
    borderRadius: sizes.radius,
    borderWidth: 1,
    borderColor: colors.outline,
  },
});
