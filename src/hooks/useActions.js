import { useMemo } from 'react';
import { useDispatch } from 'react-redux';

/** Binds async thunks, so that each resolves with its result or rejects. */
export default function useActions(thunks) {
  const dispatch = useDispatch();
  return useMemo(
    () =>
      Object.fromEntries(
        Object.entries(thunks).map(([name, thunk]) => [
          name,
          arg => dispatch(thunk(arg)).unwrap(),
        ]),
      ),
    [dispatch, thunks],
  );
}
