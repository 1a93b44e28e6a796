import { View } from 'react-native';
import { Text } from 'react-native-paper';
import MutedText from '../../components/common/MutedText';
import layout from '../../components/layout/styles';
import useNow from '../../hooks/useNow';
import useSettings from '../../hooks/useSettings';
import { describeTotals } from '../../utils/formatters';
import { formatMoment } from '../../utils/time';

export default function BackupStatus({ totals }) {
  const { lastBackupAt } = useSettings();
  const now = useNow();
  return (
    <View style={layout.panel}>
      <Text variant="titleLarge">
        {lastBackupAt
          ? `Last backup: ${formatMoment(lastBackupAt, now)}`
          : 'No backup yet'}
      </Text>
      <MutedText>
        {totals.packs > 0
          ? `Your phone's own backup leaves Stowvolt out. Keep a backup file somewhere else to take your ${describeTotals(totals)} to a new phone.`
          : 'Coming from another phone? Save a backup there, then restore it here.'}
      </MutedText>
    </View>
  );
}
