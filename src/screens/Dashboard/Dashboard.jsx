import { useCallback } from 'react';
import ActionButton from '../../components/common/ActionButton';
import EmptyState from '../../components/common/EmptyState';
import Notice from '../../components/common/Notice';
import BottomBar from '../../components/layout/BottomBar';
import { ROUTES } from '../../config/routes';
import useBackButton from '../../hooks/useBackButton';
import usePackFilter from '../../hooks/usePackFilter';
import useSelection from '../../hooks/useSelection';
import { countOf } from '../../utils/formatters';
import UndoNotice from '../Pack/UndoNotice';
import AlertWarning from './AlertWarning';
import DashboardActions from './DashboardActions';
import DashboardHeader from './DashboardHeader';
import EmptyDashboard from './EmptyDashboard';
import PackGrid from './PackGrid';
import SelectionActions from './SelectionActions';
import ToneCounts from './ToneCounts';

export default function Dashboard({ navigation }) {
  const filter = usePackFilter();
  const selection = useSelection(filter.packIds);
  const { selectedIds, endSelection } = selection;
  useBackButton(
    selectedIds ? endSelection : filter.query !== null && filter.endSearch,
  );

  const openQuickLog = useCallback(
    packId => navigation.navigate(ROUTES.quickLog, { packId }),
    [navigation],
  );
  const openDetails = useCallback(
    packId => navigation.navigate(ROUTES.packDetail, { packId }),
    [navigation],
  );

  function startRound() {
    navigation.navigate(ROUTES.logRound, {
      packIds: selectedIds ?? filter.packIds,
    });
    endSelection();
  }

  if (!filter.hasPacks) {
    return <EmptyDashboard />;
  }

  const nothingShown = filter.packIds.length === 0;
  const notices = (
    <>
      {filter.hiddenRed > 0 && (
        <Notice
          tone="red"
          icon="fire"
          message={`${countOf(filter.hiddenRed, 'charged pack')} hidden`}
          actionLabel="Show"
          onAction={filter.showAll}
        />
      )}
      {filter.shownRed > 0 && <AlertWarning />}
    </>
  );

  return (
    <>
      <DashboardHeader filter={filter} selection={selection} />
      <ToneCounts
        groups={filter.groups}
        chosen={filter.tone}
        onToggle={filter.toggleTone}
      />
      {nothingShown ? (
        <EmptyState
          icon="magnify"
          title="No packs match"
          message={
            filter.query
              ? 'Search by label, note, chemistry or cells, such as 6S.'
              : 'No pack has this status now.'
          }
        >
          <ActionButton small onPress={filter.showAll}>
            Show all packs
          </ActionButton>
        </EmptyState>
      ) : (
        <PackGrid
          packIds={filter.packIds}
          hasRedTiles={filter.shownRed > 0}
          selectedIds={selectedIds}
          onPress={selectedIds ? selection.toggle : openQuickLog}
          onDetails={openDetails}
        />
      )}
      {selectedIds ? (
        <SelectionActions
          selection={selection}
          notices={notices}
          onRound={startRound}
        />
      ) : (
        <BottomBar
          notices={
            <>
              {notices}
              <UndoNotice />
            </>
          }
        >
          <DashboardActions
            canStartRound={!nothingShown}
            onRound={startRound}
          />
        </BottomBar>
      )}
    </>
  );
}
