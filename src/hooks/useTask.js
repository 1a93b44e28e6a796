import { useCallback, useRef, useState } from 'react';
import { explain } from '../utils/refusal';

const IDLE = { busy: false, progress: null, problem: null };

/**
 * Runs one piece of work at a time, and keeps its progress and its failure.
 * `run` hands the work `step(name)`, which names what is under way and returns
 * the function that takes its fraction done.
 * @param {boolean} [options.once] ignores taps after a success, which can still
 *   arrive while the screen slides away
 */
export default function useTask({ once = false } = {}) {
  const [state, setState] = useState(IDLE);
  const locked = useRef(false);

  const run = useCallback(
    async work => {
      if (locked.current) {
        return;
      }
      const show = progress => setState({ ...IDLE, busy: true, progress });
      const step = name => {
        show({ name, fraction: 0 });
        return fraction => show({ name, fraction });
      };
      locked.current = true;
      show(null);
      try {
        await work(step);
        locked.current = once;
        setState(IDLE);
      } catch (error) {
        locked.current = false;
        setState({ ...IDLE, problem: explain(error) });
      }
    },
    [once],
  );

  const clearProblem = useCallback(
    () => setState(current => (current.problem ? IDLE : current)),
    [],
  );

  return { ...state, run, clearProblem };
}
