import { ScrollView, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import AlertCard from '../../components/cards/AlertCard';
import ActionButton from '../../components/common/ActionButton';
import Glyph from '../../components/common/Glyph';
import MutedText from '../../components/common/MutedText';
import Notice from '../../components/common/Notice';
import BottomBar from '../../components/layout/BottomBar';
import layout from '../../components/layout/styles';
import TopBar from '../../components/layout/TopBar';
import { ROUTES } from '../../config/routes';
import { fontScaleCaps } from '../../config/theme';
import usePremium from '../../hooks/usePremium';

const BENEFITS = [
  'Works offline, with the app closed',
  'Tap the alert to log that pack',
  'One purchase, no account',
];

export default function Paywall({ navigation }) {
  function returnToSettings(paywallResult) {
    // The store can answer after the pilot has closed this screen.
    if (navigation.isFocused()) {
      navigation.popTo(ROUTES.settings, { paywallResult });
    }
  }
  const { busy, notice, buy, restore } = usePremium({
    purchased: returnToSettings,
    cancelled: returnToSettings,
  });

  return (
    <>
      <TopBar onClose={navigation.goBack} />
      <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
        <Text
          variant="displaySmall"
          role="heading"
          maxFontSizeMultiplier={fontScaleCaps.tile}
        >
          Never leave a pack full again
        </Text>
        <MutedText variant="bodyLarge">
          Packs stored at full charge swell and lose capacity. Premium tells you
          when one has sat full for 48 hours.
        </MutedText>
        <AlertCard alert={{ label: 'R6-01' }} />
        {BENEFITS.map(benefit => (
          <View key={benefit} style={layout.row}>
            <Glyph name="check-bold" />
            <Text variant="bodyLarge" style={layout.fill}>
              {benefit}
            </Text>
          </View>
        ))}
      </ScrollView>
      <BottomBar stacked notices={<Notice {...notice} />}>
        <ActionButton primary disabled={busy} onPress={buy}>
          Buy Premium
        </ActionButton>
        <ActionButton disabled={busy} onPress={restore}>
          Restore purchase
        </ActionButton>
      </BottomBar>
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: 20, paddingHorizontal: 24, paddingBottom: 12 },
});
