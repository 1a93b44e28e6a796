import { StyleSheet, View } from 'react-native';
import { Text, TouchableRipple } from 'react-native-paper';
import SwitchTrack from '../../components/common/SwitchTrack';
import { sizes } from '../../config/theme';
import useSettings from '../../hooks/useSettings';

export default function AutoSwitch({ run }) {
  const { autoAdvance, changeSettings } = useSettings();
  return (
    <TouchableRipple
      borderless
      role="switch"
      aria-label="Auto"
      aria-checked={autoAdvance}
      accessibilityHint="Saves and moves on after the second decimal"
      style={styles.control}
      onPress={() => run(() => changeSettings({ autoAdvance: !autoAdvance }))}
    >
      <View style={styles.content}>
        <Text variant="labelMedium" allowFontScaling={false}>
          Auto
        </Text>
        <SwitchTrack on={autoAdvance} />
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  control: { borderRadius: sizes.radius },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    height: sizes.touch,
    paddingLeft: 2,
    paddingRight: sizes.gap,
  },
});
