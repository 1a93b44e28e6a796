import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import EntryPad from '../../components/entry/EntryPad';
import NumpadKey from '../../components/entry/NumpadKey';
import useKeyTick from '../../hooks/useKeyTick';
import useTask from '../../hooks/useTask';
import RetireDialog from '../Pack/RetireDialog';

/** The numpad of a screen that saves one reading and then leaves. */
export default function SingleEntry({
  packId,
  judged,
  onKey,
  onSave,
  ...padProps
}) {
  const navigation = useNavigation();
  const { problem, run } = useTask({ once: true });
  const [tried, setTried] = useState(null);
  const [isRetiring, setRetiring] = useState(false);

  const save = useKeyTick(() => {
    setTried(judged);
    run(() => onSave(judged.input));
  });

  return (
    <>
      <EntryPad
        {...padProps}
        judged={judged}
        problem={judged === tried && problem}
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
