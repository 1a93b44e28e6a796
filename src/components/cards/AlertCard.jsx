import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { colors } from '../../config/theme';
import { alertText } from '../../utils/alertText';
import Logo from '../common/Logo';
import layout from '../layout/styles';

/** A picture of an alert as a phone shows it. */
export default function AlertCard({ alert }) {
  const { title, body } = alertText(alert);
  return (
    <View style={[layout.panel, styles.card]}>
      <Logo size={44} />
      <View style={layout.fill}>
        <Text variant="labelMedium">{title}</Text>
        <Text variant="bodySmall">{body}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: colors.raised,
  },
});
