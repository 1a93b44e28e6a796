import ConfirmDialog from '../../components/common/ConfirmDialog';
import Notice from '../../components/common/Notice';
import usePack from '../../hooks/usePack';
import usePackActions from '../../hooks/usePackActions';
import useTask from '../../hooks/useTask';

export default function RetireDialog({ packId, onRetired, onClose }) {
  const { pack, chargedSince } = usePack(packId);
  const { retire } = usePackActions();
  const { problem, run } = useTask();

  const confirm = () =>
    run(async () => {
      await retire(packId);
      onClose();
      onRetired();
    });

  return (
    <ConfirmDialog
      title={`Retire ${pack.label}?`}
      message="It leaves the Dashboard, rounds and alerts. Its history stays, and you can bring it back."
      problem={problem}
      confirmLabel="Retire"
      onConfirm={confirm}
      onDismiss={onClose}
    >
      {chargedSince && (
        <Notice
          tone="red"
          icon="fire"
          message="It is still full. Discharge it before you put it away."
        />
      )}
    </ConfirmDialog>
  );
}
