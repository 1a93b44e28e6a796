import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import ConfirmDialog from '../../components/common/ConfirmDialog';
import FormField from '../../components/common/FormField';
import { useFleetTotals } from '../../hooks/useFleet';
import useSettings from '../../hooks/useSettings';
import useTask from '../../hooks/useTask';
import { describeTotals } from '../../utils/formatters';
import { eraseSchema } from '../../utils/schemas';

export default function EraseDialog({ onErased, onClose }) {
  const totals = useFleetTotals();
  const { eraseAllData } = useSettings();
  const { problem, run } = useTask();
  const { control, formState } = useForm({
    resolver: yupResolver(eraseSchema),
    mode: 'onChange',
    defaultValues: { word: '' },
  });

  const erase = () =>
    run(async () => {
      await eraseAllData();
      onClose();
      onErased();
    });

  return (
    <ConfirmDialog
      title="Erase all data?"
      message={`This removes ${describeTotals(totals)} for good, resets settings and cancels every alert. Premium is kept. Type ERASE to confirm.`}
      problem={problem}
      confirmLabel="Erase"
      canConfirm={formState.isValid}
      onConfirm={erase}
      onDismiss={onClose}
    >
      <FormField
        control={control}
        name="word"
        label="Type ERASE to confirm"
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </ConfirmDialog>
  );
}
