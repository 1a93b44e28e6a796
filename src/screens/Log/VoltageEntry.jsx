import { useCallback, useMemo } from 'react';
import useLiveState from '../../hooks/useLiveState';
import useReadingActions from '../../hooks/useReadingActions';
import { pressKey } from '../../utils/keypad';
import { judgeEntry, startEntry } from '../../utils/voltageEntry';
import SingleEntry from './SingleEntry';

export default function VoltageEntry({ pack, lastCheck, logToEdit, onDone }) {
  const { saveReading } = useReadingActions();
  const [entry, update, read] = useLiveState(() => startEntry(pack, logToEdit));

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
      await saveReading({ packId: pack.id, logId: logToEdit?.id, input });
    }
  }

  return (
    <SingleEntry
      packId={pack.id}
      judged={judged}
      readInput={() => judgeEntry(pack, read()).input}
      mode={entry.mode}
      onMode={setMode}
      onKey={type}
      onSave={save}
      onDone={onDone}
    />
  );
}
