import { useMemo } from 'react';
import { useStore } from 'react-redux';
import { pressKey } from '../utils/keypad';
import { explain } from '../utils/refusal';
import {
  currentStop,
  jumpTo,
  saveFailed,
  saveStarted,
  saveSucceeded,
  skip,
  startRound,
  withEntry,
  withMode,
} from '../utils/round';
import { isFinished, judgeEntry } from '../utils/voltageEntry';
import useLiveState from './useLiveState';
import useReadingActions from './useReadingActions';

export default function useLogRound(packIds) {
  const store = useStore();
  const { saveReading } = useReadingActions();
  const [round, update, read] = useLiveState(() =>
    startRound(packIds, store.getState()),
  );

  const actions = useMemo(() => {
    // The round rests on a pack that is being saved only when no other is left.
    const onOpenStop = act => arg => {
      const stop = currentStop(read());
      if (stop.stage !== 'saving') {
        act(stop, arg);
      }
    };

    const save = onOpenStop(async ({ pack, entry, log }) => {
      const { index } = read();
      const { input } = judgeEntry(pack, entry);
      if (entry.prefilled) {
        update(skip);
      } else if (input) {
        update(saveStarted);
        try {
          const saved = await saveReading({
            packId: pack.id,
            logId: log?.id,
            input,
          });
          update(saveSucceeded, index, saved);
        } catch (error) {
          update(saveFailed, index, explain(error));
        }
      }
    });

    return {
      save,
      press: onOpenStop(({ pack, entry, problem }, key) => {
        const typed = pressKey(entry, key);
        update(withEntry, typed);
        // After a failed write, the pilot may still be typing the next pack.
        const auto = store.getState().settings.autoAdvance && !problem;
        if (auto && isFinished(pack, typed)) {
          save();
        }
      }),
      setMode: onOpenStop((_, mode) => update(withMode, mode)),
      skip: onOpenStop(() => update(skip)),
      jumpTo: index => update(jumpTo, index),
    };
  }, [read, saveReading, store, update]);

  return { round, ...actions };
}
