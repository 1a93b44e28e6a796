import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { version } from '../../../package.json';
import Caption from '../../components/common/Caption';
import Glyph from '../../components/common/Glyph';
import ListRow from '../../components/common/ListRow';
import MutedText from '../../components/common/MutedText';
import Notice from '../../components/common/Notice';
import SwitchRow from '../../components/common/SwitchRow';
import BottomBar from '../../components/layout/BottomBar';
import layout from '../../components/layout/styles';
import TopBar from '../../components/layout/TopBar';
import { ROUTES } from '../../config/routes';
import useSettings from '../../hooks/useSettings';
import useTask from '../../hooks/useTask';
import RetiredLink from '../Pack/RetiredLink';
import AlertSettings from './AlertSettings';
import EraseDialog from './EraseDialog';
import PremiumCard from './PremiumCard';
import ThresholdTable from './ThresholdTable';

export default function Settings({ navigation, route }) {
  const { hapticOn, changeSettings } = useSettings();
  const { problem, run } = useTask();
  const [isErasing, setErasing] = useState(false);

  function openPaywall() {
    navigation.setParams({ paywallResult: undefined });
    navigation.navigate(ROUTES.paywall);
  }

  return (
    <>
      <TopBar title="Settings" onBack={navigation.goBack} />
      <ScrollView contentContainerStyle={layout.content}>
        <PremiumCard
          paywallResult={route.params?.paywallResult}
          onGet={openPaywall}
        />
        <AlertSettings run={run} onLocked={openPaywall} />
        <SwitchRow
          icon="vibrate"
          title="Key vibration"
          on={hapticOn}
          onPress={() => run(() => changeSettings({ hapticOn: !hapticOn }))}
        />

        <Caption role="heading">Thresholds, volts per cell</Caption>
        <ThresholdTable />

        <Caption role="heading">Your data</Caption>
        <ListRow
          icon="swap-vertical"
          title="Back up, export, import"
          onPress={() => navigation.navigate(ROUTES.records)}
        >
          <Glyph name="chevron-right" />
        </ListRow>
        <RetiredLink />
        <ListRow
          icon="trash-can-outline"
          title="Erase all data"
          onPress={() => setErasing(true)}
        />

        <MutedText variant="bodySmall" style={styles.version}>
          Stowvolt {version}
        </MutedText>
      </ScrollView>
      {problem && <BottomBar notices={<Notice message={problem} />} />}
      {isErasing && (
        <EraseDialog
          onErased={navigation.popToTop}
          onClose={() => setErasing(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  version: { marginTop: 20, textAlign: 'center' },
});
