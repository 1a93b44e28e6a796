import { useNavigation } from '@react-navigation/native';
import Notice from '../../components/common/Notice';
import { PERMISSION } from '../../config/premium';
import { ROUTES } from '../../config/routes';
import useAlerts from '../../hooks/useAlerts';

// A pilot who counts on an alert has no reason to look in Settings.
export default function AlertWarning() {
  const navigation = useNavigation();
  const { inEffect, permission, failing } = useAlerts();
  return (
    inEffect &&
    (failing || permission === PERMISSION.DENIED) && (
      <Notice
        icon="bell-off-outline"
        message="Alerts can't reach you"
        actionLabel="Fix"
        onAction={() => navigation.navigate(ROUTES.settings)}
      />
    )
  );
}
