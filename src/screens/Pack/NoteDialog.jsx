import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import ConfirmDialog from '../../components/common/ConfirmDialog';
import FormField from '../../components/common/FormField';
import useReadingActions from '../../hooks/useReadingActions';
import useTask from '../../hooks/useTask';
import { readingNoteSchema } from '../../utils/schemas';

export default function NoteDialog({ log, onClose }) {
  const { noteReading } = useReadingActions();
  const { problem, run } = useTask();
  const { control, handleSubmit } = useForm({
    resolver: yupResolver(readingNoteSchema),
    mode: 'onChange',
    defaultValues: { note: log.note ?? '' },
  });

  const save = handleSubmit(({ note }) =>
    run(async () => {
      await noteReading({ packId: log.packId, logId: log.id, note });
      onClose();
    }),
  );

  return (
    <ConfirmDialog
      title="Note on this reading"
      problem={problem}
      confirmLabel="Save"
      onConfirm={save}
      onDismiss={onClose}
    >
      <FormField
        autoFocus
        control={control}
        name="note"
        label="Note"
        placeholder="Crashed, puffy…"
        enterKeyHint="done"
        onSubmitEditing={save}
      />
    </ConfirmDialog>
  );
}
