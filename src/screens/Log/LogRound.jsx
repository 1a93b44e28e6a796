import { useEffect, useState } from 'react';
import ConfirmDialog from '../../components/common/ConfirmDialog';
import EntryPad from '../../components/entry/EntryPad';
import NumpadKey from '../../components/entry/NumpadKey';
import useKeyTick from '../../hooks/useKeyTick';
import useLeaveGuard from '../../hooks/useLeaveGuard';
import useLogRound from '../../hooks/useLogRound';
import useTask from '../../hooks/useTask';
import { currentStop, hasUnsavedEntry, isOver } from '../../utils/round';
import { judgeEntry } from '../../utils/voltageEntry';
import RetireDialog from '../Pack/RetireDialog';
import RoundHeader from './RoundHeader';
import RoundStrip from './RoundStrip';

export default function LogRound({ navigation, route }) {
  const { round, press, setMode, save, skip, jumpTo } = useLogRound(
    route.params.packIds,
  );
  const { stops, index } = round;
  const { pack, cellCheck, entry, problem } = currentStop(round);
  const judged = judgeEntry(pack, entry, cellCheck);
  const { problem: switchProblem, run, clearProblem } = useTask();
  const [isRetiring, setRetiring] = useState(false);

  const guard = useLeaveGuard(hasUnsavedEntry(round));

  useEffect(clearProblem, [clearProblem, entry]);

  const hasEnded = isOver(round);
  useEffect(() => {
    if (hasEnded) {
      navigation.goBack();
    }
  }, [hasEnded, navigation]);

  return (
    <>
      <RoundHeader
        stops={stops}
        index={index}
        run={run}
        onClose={navigation.goBack}
      />
      <EntryPad
        judged={judged}
        problem={problem ?? switchProblem}
        strip={<RoundStrip stops={stops} index={index} onJump={jumpTo} />}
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
      {guard.question && <ConfirmDialog {...guard.question} />}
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
