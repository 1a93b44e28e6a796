import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useSelector } from 'react-redux';

/**
 * The last time that new controls appeared under the pilot's finger: because this
 * screen was returned to (`isReturn`), or because readings changed while it showed.
 */
export default function useSuddenChange() {
  const isFocused = useIsFocused();
  const shown = useSelector(state => isFocused && state.latestLogs);
  const [last, setLast] = useState({ shown, count: 0 });
  if (shown !== last.shown) {
    setLast({ shown, count: last.count + 1, isReturn: !last.shown });
  }
  return isFocused && last.count > 0 ? last : null;
}
