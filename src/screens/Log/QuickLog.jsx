import IconAction from '../../components/common/IconAction';
import TopBar from '../../components/layout/TopBar';
import { ROUTES } from '../../config/routes';
import usePack from '../../hooks/usePack';
import { describeKind } from '../../utils/formatters';
import VoltageEntry from './VoltageEntry';

export default function QuickLog({ navigation, route }) {
  const { packId, log: logToEdit } = route.params;
  const { pack, latest } = usePack(packId);

  return (
    <>
      <TopBar
        tight
        title={pack.label}
        subtitle={describeKind(pack) + (logToEdit ? ' · editing' : '')}
        onBack={navigation.goBack}
      >
        <IconAction
          icon="chart-line"
          label="Pack details"
          onPress={() =>
            navigation.navigate(ROUTES.packDetail, { packId }, { pop: true })
          }
        />
      </TopBar>
      <VoltageEntry
        pack={pack}
        lastCheck={latest?.cellCheck}
        logToEdit={logToEdit}
        onDone={logToEdit ? navigation.goBack : navigation.popToTop}
      />
    </>
  );
}
