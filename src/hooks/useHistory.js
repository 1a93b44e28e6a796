import { useCallback, useEffect, useMemo } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { openHistory } from '../store/slices/historySlice';

/** A pack's `logs`, or the `problem` with them; neither while they are read. */
export default function useHistory(pack) {
  const dispatch = useDispatch();
  const history = useSelector(state => state.history);
  const isOpen = history.packId === pack.id;
  const read = useCallback(() => dispatch(openHistory(pack)), [dispatch, pack]);

  useEffect(() => {
    if (!isOpen) {
      read();
    }
  }, [isOpen, read]);

  const { logs, problem } = isOpen ? history : {};
  const newestFirst = useMemo(() => [...(logs ?? [])].reverse(), [logs]);
  return { logs, newestFirst, problem, retry: read };
}
