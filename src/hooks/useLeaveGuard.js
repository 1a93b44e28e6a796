import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

/**
 * While there are unsaved changes, any way of leaving calls `ask(leave)` instead.
 * @returns {() => void} lifts the guard, for leaving after a save
 */
export default function useLeaveGuard(hasChanges, ask) {
  const navigation = useNavigation();
  const isLifted = useRef(false);

  usePreventRemove(hasChanges, ({ data }) => {
    const leave = () => navigation.dispatch(data.action);
    return isLifted.current ? leave() : ask(leave);
  });

  return () => {
    isLifted.current = true;
  };
}
