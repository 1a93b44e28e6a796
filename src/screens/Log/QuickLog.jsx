import { useCallback, useMemo } from 'react';
import IconAction from '../../components/common/IconAction';
import TopBar from '../../components/layout/TopBar';
import { ROUTES } from '../../config/routes';
import useLiveState from '../../hooks/useLiveState';
import usePack from '../../hooks/usePack';
import useReadingActions from '../../hooks/useReadingActions';
import { describeKind } from '../../utils/formatters';
import { pressKey } from '../../utils/keypad';
import { judgeEntry, startEntry } from '../../utils/voltageEntry';
import SingleEntry from './SingleEntry';

export default function QuickLog({ navigation, route }) {
  const { packId, log: logToEdit } = route.params;
  const { pack, latest } = usePack(packId);
  const { saveReading } = useReadingActions();
  const [entry, update, read] = useLiveState(() => startEntry(pack, logToEdit));

  const lastCheck = latest?.cellCheck;
  const judged = useMemo(
    () => judgeEntry(pack, entry, lastCheck),
    [entry, lastCheck, pack],
  );
  const type = useCallback(key => update(pressKey, key), [update]);
  const setMode = useCallback(
    mode => update(old => ({ ...old, mode })),
    [update],
  );

  async function save(input) {
    // Saving an old value untouched must not turn a mark into a measurement.
    if (!read().prefilled) {
      await saveReading({ packId, logId: logToEdit?.id, input });
    }
    return logToEdit ? navigation.goBack() : navigation.popToTop();
  }

  return (
    <>
      <TopBar
        tight
        title={pack.label}
        subtitle={describeKind(pack) + (logToEdit ? ' · editing' : '')}
        onBack={navigation.goBack}
      >
        <IconAction
          icon="chart-line"
          label="Pack details"
          onPress={() =>
            navigation.navigate(ROUTES.packDetail, { packId }, { pop: true })
          }
        />
      </TopBar>
      <SingleEntry
        packId={packId}
        judged={judged}
        readInput={() => judgeEntry(pack, read()).input}
        mode={entry.mode}
        onMode={setMode}
        onKey={type}
        onSave={save}
      />
    </>
  );
}
