import {
  AppRegistry,
  DeviceEventEmitter,
  Linking,
  Platform,
} from 'react-native';
import { HOUR } from '../support/builders';
import { nativeModules, notifications } from '../support/nativeFakes';

const native = nativeModules.NotifeeApiModule;
const isAndroid = Platform.OS === 'android';
const fireAt = Date.now() + 48 * HOUR;

const registerTask = jest.spyOn(AppRegistry, 'registerHeadlessTask');
const scheduler = require('../../src/services/schedulerService').default;
const headlessTasks = Object.fromEntries(registerTask.mock.calls);

async function scheduled(packId, label = 'R6-01') {
  return notifications.triggers.get(
    await scheduler.schedule(packId, label, fireAt),
  );
}

test("an alert has the spec's words and a wall-clock alarm that needs no permission", async () => {
  expect(await scheduled('a')).toMatchObject({
    notification: {
      title: 'Pack still charged',
      body: 'R6-01 has been fully charged for 48 h — discharge to storage.',
    },
    // 0 is a timestamp trigger, and 1 is SET_AND_ALLOW_WHILE_IDLE.
    trigger: { type: 0, timestamp: fireAt, alarmManager: { type: 1 } },
  });
});

test('an alert can be seen, heard and pressed, and the system can group it', async () => {
  const options = (await scheduled('a')).notification[Platform.OS];
  expect(options).toMatchObject(
    isAndroid
      ? {
          channelId: native.createChannel.mock.lastCall[0].id,
          smallIcon: 'ic_notification',
          pressAction: { launchActivity: 'default' },
        }
      : { sound: 'default', threadId: expect.any(String) },
  );
  expect(options.groupId).toBeUndefined();
});

test('a label that looks like HTML reads as typed', async () => {
  const { body } = (await scheduled('a', '<b>A&B')).notification;
  expect(body).toMatch(isAndroid ? /^&lt;b&gt;A&amp;B has/ : /^<b>A&B has/);
});

test('scheduling a pack again overwrites its alert without cancelling', async () => {
  const id = await scheduler.schedule('a', 'Old', fireAt);
  await scheduler.schedule('a', 'A&B', fireAt + 1);
  expect(await scheduler.listPending()).toEqual([
    { id, packId: 'a', label: 'A&B', fireAt: fireAt + 1 },
  ]);
  expect(
    native.cancelTriggerNotification ?? native.cancelAllNotificationsWithIds,
  ).not.toHaveBeenCalled();
});

test('one alert or all can be cancelled', async () => {
  const id = await scheduler.schedule('a', 'A', fireAt);
  await scheduler.scheduleSummary(31, fireAt);
  await scheduler.cancel(id);
  expect([...notifications.triggers.values()]).toMatchObject([
    { notification: { body: expect.stringMatching(/^31 more packs/) } },
  ]);
  await scheduler.cancelAll();
  expect(notifications.triggers.size).toBe(0);
});

test('an alert on show can be listed and taken away', async () => {
  native.getDisplayedNotifications.mockResolvedValueOnce([{ id: 'pack-a' }]);
  await scheduler.dismiss(...(await scheduler.listDelivered()));
  const cancel =
    native.cancelDisplayedNotification ?? native.cancelAllNotificationsWithIds;
  expect(cancel.mock.lastCall.flat()).toContain('pack-a');
});

test.each([0, NaN])('the time %d never reaches the native side', async time => {
  await expect(scheduler.schedule('a', 'A', time)).rejects.toThrow('future');
  expect(native.createTriggerNotification).not.toHaveBeenCalled();
});

test.each([
  [-1, 'UNKNOWN'],
  [0, 'DENIED'],
  [1, 'GRANTED'],
  [2, 'GRANTED'],
])('the authorization status %i is %s', async (status, permission) => {
  notifications.authorizationStatus = status;
  expect(await scheduler.getPermission()).toBe(permission);
  expect(native.requestPermission).not.toHaveBeenCalled();
  expect(await scheduler.requestPermission()).toBe(permission);
});

test('a blocked channel is a denial on Android', async () => {
  notifications.channelBlocked = true;
  expect(await scheduler.getPermission()).toBe(
    isAndroid ? 'DENIED' : 'GRANTED',
  );
  expect(native.createChannel).toHaveBeenCalledTimes(isAndroid ? 1 : 0);
});

test('the system settings open by the call that works on this platform', async () => {
  await scheduler.openSettings();
  expect(
    isAndroid ? native.openNotificationSettings : Linking.openSettings,
  ).toHaveBeenCalled();
});

test('a press is handed on once, by however many routes it arrives', async () => {
  const EVENT = 'app.notifee.notification-event';
  const inForeground = event => DeviceEventEmitter.emit(EVENT, event);
  const inBackground = event =>
    isAndroid
      ? headlessTasks[EVENT]()(event)
      : DeviceEventEmitter.emit(`${EVENT}-background`, event);
  const pressOn = async packId => ({
    type: 1,
    detail: await scheduled(packId),
  });
  const handler = jest.fn();

  notifications.initial = await scheduled('cold');
  scheduler.onPress(handler);
  inForeground({ ...(await pressOn('only delivered')), type: 3 });
  expect(handler.mock.calls).toEqual([['cold']]);

  inForeground(await pressOn('cold'));
  inBackground(await pressOn('cold'));
  inBackground(await pressOn('background'));
  inForeground(await pressOn('foreground'));
  expect(handler.mock.calls.flat()).toEqual([
    'cold',
    'background',
    'foreground',
  ]);
});
