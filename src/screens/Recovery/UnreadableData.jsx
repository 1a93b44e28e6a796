import ActionButton from '../../components/common/ActionButton';
import EmptyState from '../../components/common/EmptyState';
import TaskNotice from '../../components/common/TaskNotice';
import BottomBar from '../../components/layout/BottomBar';
import Screen from '../../components/layout/Screen';
import useTask from '../../hooks/useTask';
import RestoreButton from '../Records/RestoreButton';

const DOCUMENT_NAMES = {
  packs: 'list of packs',
  latestLogs: 'latest readings',
  timers: 'charge timers',
  settings: 'settings',
  entitlement: 'record of Premium',
};

export default function UnreadableData({ faults: [{ key, fault }], onRetry }) {
  const task = useTask();
  return (
    <Screen>
      <EmptyState
        icon="database-alert-outline"
        title="Can't read your data"
        message={`Your ${DOCUMENT_NAMES[key]} won't open: ${fault}. Nothing has been changed or erased.`}
      />
      <BottomBar stacked notices={<TaskNotice task={task} />}>
        <RestoreButton
          replaces="all the packs and readings on this phone"
          disabled={task.busy}
          run={task.run}
        />
        <ActionButton
          primary
          disabled={task.busy}
          onPress={() => task.run(onRetry)}
        >
          Try again
        </ActionButton>
      </BottomBar>
    </Screen>
  );
}
