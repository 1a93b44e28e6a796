import Notice from '../../components/common/Notice';
import useUndo from '../../hooks/useUndo';

export default function UndoNotice({ packId }) {
  const { message, problem, undo } = useUndo(packId);
  return (
    message && (
      <Notice
        icon={problem ? undefined : 'check'}
        message={problem ?? message}
        actionLabel="Undo"
        onAction={undo}
      />
    )
  );
}
