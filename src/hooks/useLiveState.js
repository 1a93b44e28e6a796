import { useCallback, useRef, useState } from 'react';

/**
 * State that can be read before it is drawn. A key and the tap after it can reach
 * JavaScript together, and the tap must act on what the key typed.
 * @returns {[unknown, (change: Function, ...args) => void, () => unknown]}
 */
export default function useLiveState(start) {
  const [state, setState] = useState(start);
  const live = useRef(state);
  const update = useCallback((change, ...args) => {
    live.current = change(live.current, ...args);
    setState(live.current);
  }, []);
  const read = useCallback(() => live.current, []);
  return [state, update, read];
}
