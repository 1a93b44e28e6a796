import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { undoChange, undoExpired } from '../store/slices/undoSlice';
import useTask from './useTask';

const OFFER_MS = 15_000;

/** @param {string} [packId] offers only a change that includes this pack */
export default function useUndo(packId) {
  const dispatch = useDispatch();
  const offer = useSelector(state => state.undo);
  const { problem, run, clearProblem } = useTask();

  useEffect(() => {
    if (!offer) {
      return undefined;
    }
    // A notice whose undo failed does not withdraw the offer, so it can be retried.
    if (problem) {
      return clearProblem;
    }
    const timeout = setTimeout(() => dispatch(undoExpired()), OFFER_MS);
    return () => clearTimeout(timeout);
  }, [clearProblem, dispatch, offer, problem]);

  return {
    message: (!packId || offer?.reversals[packId]) && offer?.message,
    problem,
    undo: () => run(() => dispatch(undoChange(offer)).unwrap()),
  };
}
