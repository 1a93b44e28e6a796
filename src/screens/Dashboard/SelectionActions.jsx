import ActionButton from '../../components/common/ActionButton';
import MarkButtons from '../Pack/MarkButtons';

export default function SelectionActions({ disabled, onMark, onRound }) {
  return (
    <>
      <MarkButtons disabled={disabled} onMark={onMark} />
      <ActionButton grow tight primary disabled={disabled} onPress={onRound}>
        Log round
      </ActionButton>
    </>
  );
}
