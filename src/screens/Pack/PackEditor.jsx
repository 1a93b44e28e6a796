import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import ActionButton from '../../components/common/ActionButton';
import ConfirmDialog from '../../components/common/ConfirmDialog';
import IconAction from '../../components/common/IconAction';
import Notice from '../../components/common/Notice';
import BottomBar from '../../components/layout/BottomBar';
import TopBar from '../../components/layout/TopBar';
import { useTakenLabels } from '../../hooks/useFleet';
import useLeaveGuard from '../../hooks/useLeaveGuard';
import usePack from '../../hooks/usePack';
import usePackActions from '../../hooks/usePackActions';
import useTask from '../../hooks/useTask';
import { countOf, describeKind } from '../../utils/formatters';
import { nextSimilarLabel } from '../../utils/labels';
import { isSameKind } from '../../utils/records';
import { packSchema } from '../../utils/schemas';
import PackForm from './PackForm';

// Never the last chemistry used: a LiPo that inherited LiHV would not turn red.
const NEW_PACK = { label: '', chemistry: 'LIPO', cellCount: 6 };

const formValuesOf = ({ label, chemistry, cellCount, capacityMah, note }) => ({
  label,
  chemistry,
  cellCount,
  capacityMah: String(capacityMah ?? ''),
  howMany: '',
  note: note ?? '',
});

export default function PackEditor({ navigation, route }) {
  const { packId, similarTo } = route.params ?? {};
  const { pack, latest } = usePack(packId);
  const takenLabels = useTakenLabels();
  const { addPacks, updatePack, deletePack } = usePackActions();
  const { problem, run } = useTask({ once: true });
  const [question, setQuestion] = useState(null);

  const { control, handleSubmit, formState } = useForm({
    resolver: yupResolver(packSchema),
    mode: 'onChange',
    context: { takenLabels },
    defaultValues: formValuesOf(
      similarTo
        ? {
            ...similarTo,
            label: nextSimilarLabel(similarTo.label, takenLabels),
          }
        : (pack ?? NEW_PACK),
    ),
  });

  const guard = useLeaveGuard(formState.isDirty);

  const finishWith = write =>
    run(async () => {
      await write();
      guard.lift();
      navigation.popToTop();
    });

  const save = handleSubmit(fields => {
    const write = () =>
      pack ? updatePack({ ...fields, packId }) : addPacks(fields);
    if (!latest || isSameKind(pack, fields)) {
      return finishWith(write);
    }
    setQuestion({
      title: `Change to ${describeKind(fields)}?`,
      message: `Its ${countOf(latest.count, 'reading')} will be worked out again from what you typed, so its status may change.`,
      confirmLabel: 'Change',
      onConfirm: () => finishWith(write),
    });
  });

  const askToDelete = () =>
    setQuestion({
      title: `Delete ${pack.label}?`,
      message: latest
        ? `Its ${countOf(latest.count, 'reading')} will go too, and this can't be undone. To keep the history, retire the pack instead.`
        : "This can't be undone.",
      confirmLabel: 'Delete',
      onConfirm: () => finishWith(() => deletePack({ packId })),
    });

  return (
    <>
      <TopBar
        title={pack ? 'Edit pack' : 'New pack'}
        onClose={navigation.goBack}
      >
        {pack && (
          <IconAction
            icon="trash-can-outline"
            label="Delete pack"
            onPress={askToDelete}
          />
        )}
      </TopBar>
      <PackForm control={control} pack={pack} takenLabels={takenLabels} />
      <BottomBar stacked notices={<Notice message={problem} />}>
        <ActionButton primary onPress={save}>
          Save
        </ActionButton>
      </BottomBar>
      {guard.question && <ConfirmDialog {...guard.question} />}
      {question && (
        <ConfirmDialog
          {...question}
          onConfirm={() => {
            setQuestion(null);
            question.onConfirm();
          }}
          onDismiss={() => setQuestion(null)}
        />
      )}
    </>
  );
}
