import { useCallback, useMemo } from 'react';
import StepStrip from '../../components/entry/StepStrip';
import TopBar from '../../components/layout/TopBar';
import useLiveState from '../../hooks/useLiveState';
import usePack from '../../hooks/usePack';
import useReadingActions from '../../hooks/useReadingActions';
import {
  goToCell,
  judgeCellEntry,
  pressCellKey,
  startCellEntry,
} from '../../utils/cellEntry';
import { describeKind } from '../../utils/formatters';
import { formatCentivolts } from '../../utils/volts';
import SingleEntry from './SingleEntry';

const stepOf = (centivolts, index) => ({
  key: String(index),
  label: `Cell ${index + 1}`,
  result: centivolts === null ? null : formatCentivolts(centivolts),
});

export default function CellCheck({ navigation, route }) {
  const { packId, log: logToEdit } = route.params;
  const { pack } = usePack(packId);
  const { saveReading } = useReadingActions();
  const [entry, update, read] = useLiveState(() =>
    startCellEntry(pack, logToEdit),
  );

  const judged = useMemo(() => judgeCellEntry(pack, entry), [entry, pack]);
  const type = useCallback(key => update(pressCellKey, key), [update]);
  const jump = useCallback(index => update(goToCell, index), [update]);

  return (
    <>
      <TopBar
        tight
        title={pack.label}
        subtitle={`${describeKind(pack)} · cell ${entry.index + 1} of ${pack.cellCount}`}
        onBack={navigation.goBack}
      />
      <SingleEntry
        packId={packId}
        judged={judged}
        asksToDiscard={entry.touched}
        readInput={() => judgeCellEntry(pack, read()).input}
        strip={
          <StepStrip
            steps={judged.cells.map(stepOf)}
            index={entry.index}
            onJump={jump}
          />
        }
        onKey={type}
        onSave={input => saveReading({ packId, logId: logToEdit?.id, input })}
        onDone={navigation.goBack}
      />
    </>
  );
}
