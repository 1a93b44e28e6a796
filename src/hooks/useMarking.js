import { useState } from 'react';
import { useStore } from 'react-redux';
import { warningAgainstMark } from '../utils/advice';
import useReadingActions from './useReadingActions';
import useTask from './useTask';

function warningsFor({ packs, latestLogs }, packIds, mode) {
  return packIds
    .filter(id => latestLogs[id])
    .map(id => ({
      pack: packs[id],
      warning: warningAgainstMark(packs[id], latestLogs[id], mode),
    }))
    .filter(({ warning }) => warning);
}

/** Marks packs at once, or first raises a `question` if that would hide a warning. */
export default function useMarking(onMarked) {
  const store = useStore();
  const { markPacks } = useReadingActions();
  const { busy, problem, run } = useTask();
  const [question, setQuestion] = useState(null);

  function write({ packIds, mode }) {
    setQuestion(null);
    run(async () => {
      await markPacks({ packIds, mode });
      onMarked?.();
    });
  }

  function mark(packIds, mode) {
    const warnings = warningsFor(store.getState(), packIds, mode);
    if (warnings.length > 0) {
      setQuestion({ packIds, mode, warnings });
    } else {
      write({ packIds, mode });
    }
  }

  return {
    busy,
    problem,
    question,
    mark,
    confirm: () => write(question),
    cancel: () => setQuestion(null),
  };
}
