import { StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';
import { colors } from '../../config/theme';

export default function MutedText({ variant = 'bodyMedium', style, ...props }) {
  return <Text variant={variant} style={[styles.muted, style]} {...props} />;
}

const styles = StyleSheet.create({ muted: { color: colors.secondaryText } });
