import { useCallback, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import ActionButton from '../../components/common/ActionButton';
import Caption from '../../components/common/Caption';
import MutedText from '../../components/common/MutedText';
import Notice from '../../components/common/Notice';
import TaskNotice from '../../components/common/TaskNotice';
import BottomBar from '../../components/layout/BottomBar';
import layout from '../../components/layout/styles';
import TopBar from '../../components/layout/TopBar';
import { useFleetTotals } from '../../hooks/useFleet';
import useTask from '../../hooks/useTask';
import useTransfers from '../../hooks/useTransfers';
import { describeIncomplete, describeTotals } from '../../utils/formatters';
import { Refusal } from '../../utils/refusal';
import BackupStatus from './BackupStatus';
import ImportPreview from './ImportPreview';
import RestoreButton from './RestoreButton';

export default function Records({ navigation }) {
  const totals = useFleetTotals();
  const { saveBackup, exportCsv, openCsv } = useTransfers();
  const task = useTask();
  const [success, setSuccess] = useState(null);
  const [csvFile, setCsvFile] = useState(null);
  const closeCsv = useCallback(() => setCsvFile(null), []);

  function run(work) {
    setSuccess(null);
    task.run(work);
  }

  const saveWith = save => () =>
    run(async step => {
      const saved = await save({ step });
      if (saved?.incomplete.length > 0) {
        throw new Refusal(
          `Saved, but not whole. ${describeIncomplete(saved.incomplete)}`,
        );
      }
      setSuccess(saved && `Saved ${saved.name}`);
    });

  function finishImport(added) {
    closeCsv();
    setSuccess(`Imported ${describeTotals(added)}`);
  }

  if (csvFile) {
    return (
      <ImportPreview
        file={csvFile}
        onImported={finishImport}
        onClose={closeCsv}
      />
    );
  }

  const canSave = totals.packs > 0 && !task.busy;
  return (
    <>
      <TopBar title="Back up, export, import" onBack={navigation.goBack} />
      <ScrollView
        tabIndex={0}
        contentContainerStyle={[layout.content, layout.stack]}
      >
        <BackupStatus totals={totals} />
        <RestoreButton
          replaces={
            totals.packs > 0 && `the ${describeTotals(totals)} on this phone`
          }
          disabled={task.busy}
          run={run}
          onRestored={restored =>
            setSuccess(`Restored ${describeTotals(restored)}`)
          }
        />
        <Caption role="heading">Spreadsheets</Caption>
        <MutedText style={styles.text}>
          Export every pack and reading, or add a list of packs or a log of
          readings to what is here.
        </MutedText>
        <ActionButton
          icon="file-export-outline"
          disabled={!canSave}
          onPress={saveWith(exportCsv)}
        >
          Export CSV
        </ActionButton>
        <ActionButton
          icon="file-import-outline"
          disabled={task.busy}
          onPress={() => run(async step => setCsvFile(await openCsv({ step })))}
        >
          Import CSV
        </ActionButton>
      </ScrollView>
      <BottomBar
        stacked
        notices={
          success ? (
            <Notice icon="check" message={success} />
          ) : (
            <TaskNotice task={task} />
          )
        }
      >
        <ActionButton
          primary
          disabled={!canSave}
          onPress={saveWith(saveBackup)}
        >
          Save backup
        </ActionButton>
      </BottomBar>
    </>
  );
}

const styles = StyleSheet.create({
  text: { marginTop: -8, marginHorizontal: 4 },
});
