import ActionButton from '../../components/common/ActionButton';
import BottomBar from '../../components/layout/BottomBar';
import useMarking from '../../hooks/useMarking';
import MarkButtons from '../Pack/MarkButtons';
import MarkFeedback from '../Pack/MarkFeedback';

export default function SelectionActions({ selection, notices, onRound }) {
  const { selectedIds, endSelection } = selection;
  const marking = useMarking(endSelection);
  const disabled = selectedIds.length === 0 || marking.busy;
  return (
    <BottomBar
      notices={
        <>
          {notices}
          <MarkFeedback marking={marking} />
        </>
      }
    >
      <MarkButtons
        disabled={disabled}
        onMark={mode => marking.mark(selectedIds, mode)}
      />
      <ActionButton grow tight primary disabled={disabled} onPress={onRound}>
        Log round
      </ActionButton>
    </BottomBar>
  );
}
