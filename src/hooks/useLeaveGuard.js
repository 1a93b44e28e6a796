import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';

/**
 * While there are unsaved changes, any way of leaving raises `question`, the props
 * of a ConfirmDialog, instead. `lift` is for leaving after a save.
 */
export default function useLeaveGuard(hasChanges) {
  const navigation = useNavigation();
  const isLifted = useRef(false);
  const [heldAction, hold] = useState(null);

  usePreventRemove(hasChanges, ({ data: { action } }) =>
    isLifted.current ? navigation.dispatch(action) : hold(action),
  );

  return {
    question: heldAction && {
      title: 'Discard changes?',
      message: 'What you entered has not been saved.',
      dismissLabel: 'Keep editing',
      confirmLabel: 'Discard',
      onDismiss: () => hold(null),
      onConfirm() {
        hold(null);
        navigation.dispatch(heldAction);
      },
    },
    lift() {
      isLifted.current = true;
    },
  };
}
