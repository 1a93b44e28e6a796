import { useEffect, useState } from 'react';
import EntryPad from '../../components/entry/EntryPad';
import NumpadKey from '../../components/entry/NumpadKey';
import StepStrip from '../../components/entry/StepStrip';
import TopBar from '../../components/layout/TopBar';
import useKeyTick from '../../hooks/useKeyTick';
import useLogRound from '../../hooks/useLogRound';
import useTask from '../../hooks/useTask';
import { adviceFor } from '../../utils/advice';
import { describeKind } from '../../utils/formatters';
import { currentStop, isOver } from '../../utils/round';
import { judgeEntry } from '../../utils/voltageEntry';
import { formatVolts } from '../../utils/volts';
import RetireDialog from '../Pack/RetireDialog';
import AutoSwitch from './AutoSwitch';

function stepOf({ pack, cellCheck, stage, log, problem }) {
  const step = { key: pack.id, label: pack.label };
  if (problem) {
    return { ...step, result: 'Not saved' };
  }
  if (!log) {
    return stage === 'skipped' ? { ...step, result: 'Skipped' } : step;
  }
  const { tone, icon, action } = adviceFor({ log, cellCheck });
  return {
    ...step,
    tone,
    icon,
    result: formatVolts(log.perCellVolts),
    spoken: action,
  };
}

export default function LogRound({ navigation, route }) {
  const { round, press, setMode, save, skip, jumpTo } = useLogRound(
    route.params.packIds,
  );
  const { pack, cellCheck, entry, problem } = currentStop(round);
  const judged = judgeEntry(pack, entry, cellCheck);
  const { problem: switchProblem, run, clearProblem } = useTask();
  const [isRetiring, setRetiring] = useState(false);

  useEffect(clearProblem, [clearProblem, entry]);

  const hasEnded = isOver(round);
  useEffect(() => {
    if (hasEnded) {
      navigation.popToTop();
    }
  }, [hasEnded, navigation]);

  return (
    <>
      <TopBar
        tight
        title={pack.label}
        subtitle={`${describeKind(pack)} · ${round.index + 1} of ${round.stops.length}`}
        onClose={navigation.goBack}
      >
        <AutoSwitch run={run} />
      </TopBar>
      <EntryPad
        judged={judged}
        problem={problem ?? switchProblem}
        strip={
          <StepStrip
            steps={round.stops.map(stepOf)}
            index={round.index}
            onJump={jumpTo}
          />
        }
        mode={entry.mode}
        onMode={setMode}
        onKey={useKeyTick(press)}
        onRetire={() => setRetiring(true)}
      >
        <NumpadKey look="plain" text="Skip" onPress={useKeyTick(skip)} />
        <NumpadKey
          look="primary"
          text="Save & next"
          span={2}
          disabled={!judged.input}
          onPress={useKeyTick(save)}
        />
      </EntryPad>
      {isRetiring && (
        <RetireDialog
          packId={pack.id}
          onRetired={skip}
          onClose={() => setRetiring(false)}
        />
      )}
    </>
  );
}
