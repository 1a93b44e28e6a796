import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidStyle,
  AuthorizationStatus,
  EventType,
  TriggerType,
} from '@notifee/react-native';
import { Linking, Platform } from 'react-native';
import { PERMISSION } from '../config/premium';
import { packAlert, summaryAlert } from '../utils/alertPlan';
import { alertText } from '../utils/alertText';

/**
 * Times are epoch milliseconds. Scheduling an id again replaces its alert.
 *
 * @typedef {object} Scheduler
 * @property {(packId, label, fireAt) => Promise<string>} schedule
 * @property {(count, fireAt) => Promise<string>} scheduleSummary
 * @property {(id) => Promise<void>} cancel
 * @property {() => Promise<void>} cancelAll
 * @property {() => Promise<import('../utils/alertPlan').Alert[]>} listPending
 * @property {() => Promise<string[]>} listDelivered ids of those still on show
 * @property {(id) => Promise<void>} dismiss
 * @property {() => Promise<string>} getPermission
 * @property {() => Promise<string>} requestPermission
 * @property {() => Promise<void>} openSettings
 * @property {(handler: (packId: string | null) => void) => void} onPress
 */

const CHANNEL = {
  id: 'charged-packs',
  name: 'Packs left charged',
  importance: AndroidImportance.HIGH,
  sound: 'default',
};

const HTML_ENTITIES = { '&': '&amp;', '<': '&lt;', '>': '&gt;' };

// Android reads a notification's text as HTML.
const asPlainText = text =>
  Platform.OS === 'android'
    ? text.replace(/[&<>]/g, character => HTML_ENTITIES[character])
    : text;

const alertOf = notification => JSON.parse(notification.data.alert);

async function create(alert) {
  // Notifee lets NaN through, and throws on a time that has passed.
  if (!(alert.fireAt > Date.now())) {
    throw new RangeError(`An alert needs a future time, not ${alert.fireAt}`);
  }
  const text = alertText(alert);
  const body = asPlainText(text.body);
  await notifee.createChannel(CHANNEL);
  return notifee.createTriggerNotification(
    {
      id: alert.id,
      title: text.title,
      body,
      data: { alert: JSON.stringify(alert) },
      // No groupId: Android bundles an app's alerts by itself only without one.
      android: {
        channelId: CHANNEL.id,
        smallIcon: 'ic_notification',
        pressAction: { id: 'default' },
        style: { type: AndroidStyle.BIGTEXT, text: body },
      },
      ios: { sound: 'default', threadId: CHANNEL.id },
    },
    {
      type: TriggerType.TIMESTAMP,
      timestamp: alert.fireAt,
      // An exact alarm needs a permission that Android 14 denies by default, and
      // then silently schedules nothing. This kind needs none.
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    },
  );
}

async function permissionFrom({ authorizationStatus }) {
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) {
    return PERMISSION.UNKNOWN;
  }
  await notifee.createChannel(CHANNEL);
  const blocked =
    authorizationStatus === AuthorizationStatus.DENIED ||
    (await notifee.isChannelBlocked(CHANNEL.id));
  return blocked ? PERMISSION.DENIED : PERMISSION.GRANTED;
}

function onPress(handler) {
  // One press can arrive by all three routes.
  const seen = new Set();
  const pressed = ({ notification }) => {
    if (!seen.has(notification.data.alert)) {
      seen.add(notification.data.alert);
      handler(alertOf(notification).packId ?? null);
    }
  };
  const onEvent = async ({ type, detail }) => {
    if (type === EventType.PRESS) {
      pressed(detail);
    }
  };
  notifee.onForegroundEvent(onEvent);
  notifee.onBackgroundEvent(onEvent);
  notifee.getInitialNotification().then(initial => initial && pressed(initial));
}

/** @type {Scheduler} */
const schedulerService = {
  schedule: (packId, label, fireAt) => create(packAlert(packId, label, fireAt)),
  scheduleSummary: (count, fireAt) => create(summaryAlert(count, fireAt)),
  cancel: id => notifee.cancelTriggerNotification(id),
  cancelAll: () => notifee.cancelTriggerNotifications(),
  listPending: async () =>
    (await notifee.getTriggerNotifications()).map(({ notification }) =>
      alertOf(notification),
    ),
  listDelivered: async () =>
    (await notifee.getDisplayedNotifications()).map(({ id }) => id),
  dismiss: id => notifee.cancelDisplayedNotification(id),
  getPermission: async () =>
    permissionFrom(await notifee.getNotificationSettings()),
  requestPermission: async () =>
    permissionFrom(await notifee.requestPermission()),
  openSettings: () =>
    Platform.OS === 'ios'
      ? Linking.openSettings()
      : notifee.openNotificationSettings(),
  onPress,
};

export default schedulerService;
