import { ScrollView, StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';
import { sizes } from '../../config/theme';
import Glyph from './Glyph';
import Logo from './Logo';
import MutedText from './MutedText';

export default function EmptyState({ icon, title, message, children }) {
  return (
    <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
      {icon ? <Glyph name={icon} size={72} /> : <Logo size={128} />}
      <Text variant="headlineMedium" role="heading" style={styles.centred}>
        {title}
      </Text>
      <MutedText variant="bodyLarge" style={styles.centred}>
        {message}
      </MutedText>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: sizes.gutter,
    paddingHorizontal: 28,
  },
  centred: { textAlign: 'center' },
});
