import { useState } from 'react';
import ActionButton from '../../components/common/ActionButton';
import ConfirmDialog from '../../components/common/ConfirmDialog';
import Notice from '../../components/common/Notice';
import useNow from '../../hooks/useNow';
import useTransfers from '../../hooks/useTransfers';
import { describeIncomplete, describeTotals } from '../../utils/formatters';
import { formatMoment } from '../../utils/time';

/** Picks and checks a backup, asks, and restores it. */
export default function RestoreButton({ replaces, disabled, run, onRestored }) {
  const { openBackup, restoreBackup } = useTransfers();
  const now = useNow();
  const [backup, setBackup] = useState(null);

  function restore() {
    setBackup(null);
    run(async step => {
      await restoreBackup({ backup, step });
      onRestored?.(backup.totals);
    });
  }

  return (
    <>
      <ActionButton
        icon="backup-restore"
        disabled={disabled}
        onPress={() => run(async step => setBackup(await openBackup({ step })))}
      >
        Restore backup
      </ActionButton>
      {backup && (
        <ConfirmDialog
          title="Restore this backup?"
          message={`It was saved on ${formatMoment(backup.savedAt, now)} and holds ${describeTotals(backup.totals)}.`}
          confirmLabel="Restore"
          onConfirm={restore}
          onDismiss={() => setBackup(null)}
        >
          {replaces && <Notice message={`It replaces ${replaces}.`} />}
          <Notice message={describeIncomplete(backup.incomplete)} />
        </ConfirmDialog>
      )}
    </>
  );
}
