import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import ConfirmDialog from '../../components/common/ConfirmDialog';
import EntryPad from '../../components/entry/EntryPad';
import NumpadKey from '../../components/entry/NumpadKey';
import useKeyTick from '../../hooks/useKeyTick';
import useLeaveGuard from '../../hooks/useLeaveGuard';
import useTask from '../../hooks/useTask';
import RetireDialog from '../Pack/RetireDialog';

/** The numpad of a screen that saves one reading and then leaves. */
export default function SingleEntry({
  packId,
  judged,
  readInput,
  asksToDiscard = false,
  onKey,
  onSave,
  onDone,
  ...padProps
}) {
  const navigation = useNavigation();
  const { problem, run, clearProblem } = useTask({ once: true });

  const [isRetiring, setRetiring] = useState(false);

  const guard = useLeaveGuard(asksToDiscard);

  useEffect(clearProblem, [clearProblem, judged]);

  function leaveBy(navigate) {
    guard.lift();
    navigate();
  }

  const save = useKeyTick(() => {
    const input = readInput();
    if (input) {
      run(async () => {
        await onSave(input);
        leaveBy(onDone);
      });
    }
  });

  return (
    <>
      <EntryPad
        {...padProps}
        judged={judged}
        problem={problem}
        onKey={useKeyTick(onKey)}
        onRetire={() => setRetiring(true)}
      >
        <NumpadKey
          look="primary"
          text="Save"
          disabled={!judged.input}
          onPress={save}
        />
      </EntryPad>
      {guard.question && <ConfirmDialog {...guard.question} />}
      {isRetiring && (
        <RetireDialog
          packId={packId}
          onRetired={() => leaveBy(navigation.popToTop)}
          onClose={() => setRetiring(false)}
        />
      )}
    </>
  );
}
