import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import ActionButton from '../../components/common/ActionButton';
import Caption from '../../components/common/Caption';
import MutedText from '../../components/common/MutedText';
import Notice from '../../components/common/Notice';
import HistoryChart from '../../components/history/HistoryChart';
import TreatmentFigures from '../../components/history/TreatmentFigures';
import layout from '../../components/layout/styles';
import { ROUTES } from '../../config/routes';
import usePack from '../../hooks/usePack';
import PackStatus from './PackStatus';

export default function PackOverview({ packId, history, now, onRetire }) {
  const navigation = useNavigation();
  const status = usePack(packId);
  const { pack } = status;
  const { logs, problem, retry } = history;

  return (
    <View>
      <View style={layout.stack}>
        <PackStatus {...status} now={now} onRetire={onRetire} />
        {pack.note && <MutedText style={styles.text}>{pack.note}</MutedText>}
        <Notice message={problem} actionLabel="Try again" onAction={retry} />
        {logs?.length > 0 && <TreatmentFigures logs={logs} now={now} />}
        <View style={layout.row}>
          <ActionButton
            small
            grow
            icon="content-copy"
            onPress={() =>
              navigation.navigate(ROUTES.packEditor, { similarTo: pack })
            }
          >
            Add similar
          </ActionButton>
          {!pack.archived && (
            <ActionButton small grow icon="archive-outline" onPress={onRetire}>
              Retire pack
            </ActionButton>
          )}
        </View>
      </View>
      {logs && (
        <>
          <HistoryChart logs={logs} chemistry={pack.chemistry} now={now} />
          <Caption role="heading">Readings</Caption>
          {logs.length === 0 && (
            <MutedText style={styles.text}>
              None yet. Log a voltage to start this pack's history.
            </MutedText>
          )}
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ text: { marginHorizontal: 4 } });
