import { StyleSheet, View } from 'react-native';
import Glyph from '../../components/common/Glyph';
import ListRow from '../../components/common/ListRow';
import Notice from '../../components/common/Notice';
import SwitchRow from '../../components/common/SwitchRow';
import { PERMISSION } from '../../config/premium';
import { sizes } from '../../config/theme';
import useAlerts from '../../hooks/useAlerts';
import usePremium from '../../hooks/usePremium';
import useSettings from '../../hooks/useSettings';

const PERMISSION_NAMES = {
  UNKNOWN: 'Not asked yet',
  GRANTED: 'Allowed',
  DENIED: 'Not allowed',
};

export default function AlertSettings({ run, onLocked }) {
  const { isPremium } = usePremium();
  const { changeSettings } = useSettings();
  const { inEffect, permission, failing, openSystemSettings } = useAlerts();
  const toggle = () =>
    run(() => changeSettings({ overnightAlerts: !inEffect }));
  const openSettings = () => run(() => openSystemSettings());

  const warning =
    permission === PERMISSION.DENIED
      ? {
          message: 'Notifications blocked',
          actionLabel: 'Open settings',
          onAction: openSettings,
        }
      : failing && {
          message:
            "Couldn't set the alerts. Stowvolt keeps trying while it is open.",
        };

  return (
    <>
      <SwitchRow
        icon="bell-ring-outline"
        title="48-hour alert"
        on={inEffect}
        locked={!isPremium}
        accessibilityHint={isPremium ? undefined : 'Needs Premium'}
        onPress={isPremium ? toggle : onLocked}
      />
      {inEffect && warning && (
        <View style={styles.warning}>
          <Notice icon="bell-off-outline" {...warning} />
        </View>
      )}
      <ListRow
        icon="cellphone-cog"
        title="Notifications"
        detail={PERMISSION_NAMES[permission]}
        accessibilityHint="Opens the system settings"
        onPress={openSettings}
      >
        <Glyph name="open-in-new" size={20} />
      </ListRow>
    </>
  );
}

const styles = StyleSheet.create({
  warning: { marginTop: sizes.gap },
});
