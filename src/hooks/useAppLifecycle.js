import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { launch, returnToForeground, tick } from '../store/slices/runtimeSlice';
import { MINUTE_MS } from '../utils/time';
import useIsAppVisible from './useIsAppVisible';

export default function useAppLifecycle() {
  const dispatch = useDispatch();
  const faults = useSelector(state => state.runtime.faults);
  const isVisible = useIsAppVisible();

  useEffect(() => {
    dispatch(launch());
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') {
        dispatch(returnToForeground());
      }
    });
    return () => subscription.remove();
  }, [dispatch]);

  useEffect(() => {
    if (!isVisible) {
      return undefined;
    }
    const interval = setInterval(() => dispatch(tick()), MINUTE_MS);
    return () => clearInterval(interval);
  }, [dispatch, isVisible]);

  return { faults, retry: () => dispatch(launch()) };
}
