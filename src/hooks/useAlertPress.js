import { useEffect } from 'react';
import { useSelector, useStore } from 'react-redux';
import { pressHandled } from '../store/slices/alertsSlice';

/**
 * Calls `open` once for each press on an alert, with its pack if that is still in
 * use. A press waits for as long as there is no `open`.
 */
export default function useAlertPress(open) {
  const store = useStore();
  const press = useSelector(state => state.alerts.press);

  useEffect(() => {
    if (press && open) {
      const pack = store.getState().packs[press.packId];
      store.dispatch(pressHandled());
      open(pack?.archived === false ? pack : null);
    }
  }, [open, press, store]);
}
