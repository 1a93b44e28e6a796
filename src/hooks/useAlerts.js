import { useSelector } from 'react-redux';
import { selectAlertsInEffect } from '../store/selectors';
import { openSystemSettings } from '../store/slices/alertsSlice';
import useActions from './useActions';

const ACTIONS = { openSystemSettings };

export default function useAlerts() {
  return {
    inEffect: useSelector(selectAlertsInEffect),
    permission: useSelector(state => state.settings.notificationPermission),
    failing: useSelector(state => state.alerts.failing),
    ...useActions(ACTIONS),
  };
}
