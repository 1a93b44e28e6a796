import { View } from 'react-native';
import ConfirmDialog from '../../components/common/ConfirmDialog';
import FactRow from '../../components/common/FactRow';
import Notice from '../../components/common/Notice';
import { MARK_NAMES } from '../../config/statuses';
import { countOf } from '../../utils/formatters';

export default function MarkFeedback({ marking }) {
  const { problem, question, confirm, cancel } = marking;
  if (!question) {
    return <Notice message={problem} />;
  }
  return (
    <ConfirmDialog
      title={`Mark ${MARK_NAMES[question.mode]}?`}
      message={`A mark is not a measurement, and there is a warning on ${countOf(question.warnings.length, 'pack')}.`}
      confirmLabel="Mark anyway"
      onConfirm={confirm}
      onDismiss={cancel}
    >
      <View>
        {question.warnings.map(({ pack, warning }) => (
          <FactRow key={pack.id} name={pack.label} fact={warning} />
        ))}
      </View>
    </ConfirmDialog>
  );
}
