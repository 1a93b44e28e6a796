import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import EntryPad from '../../components/entry/EntryPad';
import NumpadKey from '../../components/entry/NumpadKey';
import useKeyTick from '../../hooks/useKeyTick';
import useTask from '../../hooks/useTask';
import RetireDialog from '../Pack/RetireDialog';

/** The numpad of a screen that saves one reading and then leaves. */
export default function SingleEntry({
  packId,
  judged,
  readInput,
  onKey,
  onSave,
  ...padProps
}) {
  const navigation = useNavigation();
  const { problem, run, clearProblem } = useTask({ once: true });

  const [isRetiring, setRetiring] = useState(false);

  useEffect(clearProblem, [clearProblem, judged]);

  const save = useKeyTick(() => {
    const input = readInput();
    if (input) {
      run(() => onSave(input));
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
      {isRetiring && (
        <RetireDialog
          packId={packId}
          onRetired={navigation.popToTop}
          onClose={() => setRetiring(false)}
        />
      )}
    </>
  );
}
