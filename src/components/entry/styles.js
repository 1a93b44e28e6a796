import { StyleSheet } from 'react-native';
import { sizes } from '../../config/theme';

export default StyleSheet.create({
  keyRow: { flex: 1, flexDirection: 'row', minHeight: sizes.key },
});
