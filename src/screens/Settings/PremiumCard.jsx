import { View } from 'react-native';
import { Text } from 'react-native-paper';
import ActionButton from '../../components/common/ActionButton';
import MutedText from '../../components/common/MutedText';
import Notice from '../../components/common/Notice';
import layout from '../../components/layout/styles';
import usePremium from '../../hooks/usePremium';

export default function PremiumCard({ paywallResult, onGet }) {
  const { isPremium, busy, notice, restore } = usePremium();
  return (
    <View style={layout.panel}>
      <Text variant="titleLarge" role="heading">
        {isPremium ? 'Premium is yours' : 'Stowvolt Premium'}
      </Text>
      <MutedText>An alert when a pack has stayed full for 48 hours.</MutedText>
      {!isPremium && (
        <>
          <View style={layout.row}>
            <ActionButton small grow primary disabled={busy} onPress={onGet}>
              Get Premium
            </ActionButton>
            <ActionButton small grow disabled={busy} onPress={restore}>
              Restore
            </ActionButton>
          </View>
          <Notice {...notice} message={notice.message ?? paywallResult} />
        </>
      )}
    </View>
  );
}
