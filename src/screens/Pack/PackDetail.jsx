import { useCallback, useState } from 'react';
import { FlatList } from 'react-native';
import ActionButton from '../../components/common/ActionButton';
import IconAction from '../../components/common/IconAction';
import Notice from '../../components/common/Notice';
import ReadingRow from '../../components/history/ReadingRow';
import BottomBar from '../../components/layout/BottomBar';
import layout from '../../components/layout/styles';
import TopBar from '../../components/layout/TopBar';
import { ROUTES } from '../../config/routes';
import useHistory from '../../hooks/useHistory';
import useNow from '../../hooks/useNow';
import usePack from '../../hooks/usePack';
import usePackActions from '../../hooks/usePackActions';
import useReadingActions from '../../hooks/useReadingActions';
import useTask from '../../hooks/useTask';
import { describeKind } from '../../utils/formatters';
import NoteDialog from './NoteDialog';
import PackOverview from './PackOverview';
import RetireDialog from './RetireDialog';
import UndoNotice from './UndoNotice';

export default function PackDetail({ navigation, route }) {
  const { packId } = route.params;
  const { pack } = usePack(packId);
  const history = useHistory(pack);
  const now = useNow();
  const { bringBack } = usePackActions();
  const { deleteReading } = useReadingActions();
  const { problem, run } = useTask();
  const [logToNote, setLogToNote] = useState(null);
  const [isRetiring, setRetiring] = useState(false);

  const open = name => () => navigation.navigate(name, { packId });
  const edit = useCallback(
    log =>
      navigation.navigate(log.cellVolts ? ROUTES.cellCheck : ROUTES.quickLog, {
        packId,
        log,
      }),
    [navigation, packId],
  );
  const remove = useCallback(
    log => run(() => deleteReading({ packId, logId: log.id })),
    [deleteReading, packId, run],
  );

  const capacity = pack.capacityMah ? ` · ${pack.capacityMah} mAh` : '';
  return (
    <>
      <TopBar
        title={pack.label}
        subtitle={describeKind(pack) + capacity}
        onBack={navigation.goBack}
      >
        <IconAction
          icon="pencil"
          label="Edit pack"
          onPress={open(ROUTES.packEditor)}
        />
      </TopBar>
      <FlatList
        testID="readings"
        data={history.newestFirst}
        initialNumToRender={4}
        maxToRenderPerBatch={2}
        updateCellsBatchingPeriod={16}
        windowSize={3}
        contentContainerStyle={layout.content}
        ListHeaderComponent={
          <PackOverview
            packId={packId}
            history={history}
            now={now}
            onRetire={() => setRetiring(true)}
          />
        }
        renderItem={({ item: log }) => (
          <ReadingRow
            log={log}
            now={now}
            onEdit={edit}
            onNote={setLogToNote}
            onDelete={remove}
          />
        )}
      />
      <BottomBar
        notices={
          problem ? (
            <Notice message={problem} />
          ) : (
            <UndoNotice packId={packId} />
          )
        }
      >
        {pack.archived ? (
          <ActionButton
            grow
            primary
            onPress={() => run(() => bringBack(packId))}
          >
            Bring back
          </ActionButton>
        ) : (
          <>
            <ActionButton grow onPress={open(ROUTES.cellCheck)}>
              Check cells
            </ActionButton>
            <ActionButton grow primary onPress={open(ROUTES.quickLog)}>
              Log voltage
            </ActionButton>
          </>
        )}
      </BottomBar>
      {logToNote && (
        <NoteDialog log={logToNote} onClose={() => setLogToNote(null)} />
      )}
      {isRetiring && (
        <RetireDialog
          packId={packId}
          onRetired={navigation.popToTop}
          onClose={() => setRetiring(false)}
        />
      )}
    </>
  );
}
