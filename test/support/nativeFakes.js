import { Platform } from 'react-native';

// Stand-ins for native modules only. Each library's JavaScript runs as it is.

const bridge = () => new Promise(resolve => setImmediate(resolve));

export const disk = {
  values: new Map(),
  reset() {
    this.values.clear();
    this.reads = [];
    this.writes = [];
    /** Awaited before each read or write, to hold it up or make it fail. */
    this.beforeRead = this.beforeWrite = () => {};
  },
  failWrites(on) {
    this.beforeWrite = () => on && Promise.reject(new Error('Disk full'));
  },
  snapshot: () => Object.fromEntries(disk.values),
};

const RNAsyncStorage = {
  async getValues(_, keys) {
    await bridge();
    await disk.beforeRead();
    disk.reads.push(...keys);
    return keys.map(key => ({ key, value: disk.values.get(key) ?? null }));
  },
  async setValues(_, entries) {
    await bridge();
    await disk.beforeWrite();
    disk.writes.push(entries.map(({ key }) => key));
    entries.forEach(({ key, value }) => disk.values.set(key, value));
  },
  removeValues: async (_, keys) => keys.forEach(key => disk.values.delete(key)),
  getKeys: async () => [...disk.values.keys()],
};

export const notifications = {
  triggers: new Map(),
  reset() {
    this.triggers.clear();
    this.authorizationStatus = 1;
    this.channelBlocked = false;
    this.initial = null;
  },
};

const settings = async () => ({
  authorizationStatus: notifications.authorizationStatus,
});

const NotifeeApiModule = {
  ANDROID_API_LEVEL: 35,
  addListener() {},
  removeListeners() {},
  createChannel: jest.fn(async () => {}),
  isChannelBlocked: jest.fn(async () => notifications.channelBlocked),
  getNotificationSettings: settings,
  requestPermission: jest.fn(settings),
  openNotificationSettings: jest.fn(async () => {}),
  getInitialNotification: async () => notifications.initial,
  createTriggerNotification: jest.fn(async (notification, trigger) => {
    notifications.triggers.set(notification.id, { notification, trigger });
  }),
  getDisplayedNotifications: jest.fn(async () => []),
  getTriggerNotifications: async () => [...notifications.triggers.values()],
  cancelTriggerNotifications: jest.fn(async () =>
    notifications.triggers.clear(),
  ),
  ...Platform.select({
    ios: {
      cancelDisplayedNotification: jest.fn(),
      cancelTriggerNotification: jest.fn(async id =>
        notifications.triggers.delete(id),
      ),
    },
    android: {
      cancelAllNotificationsWithIds: jest.fn(async ([id]) =>
        notifications.triggers.delete(id),
      ),
    },
  }),
};

const mocks = (...names) =>
  Object.fromEntries(names.map(name => [name, jest.fn()]));

export const nativeModules = {
  RNAsyncStorage,
  NotifeeApiModule,
  RNDocumentPicker: mocks(
    'pick',
    'keepLocalCopy',
    'saveDocument',
    'writeDocuments',
  ),
  FileAccess: {
    ...mocks(
      'readFile',
      'writeFile',
      'stat',
      'unlink',
      'addListener',
      'removeListeners',
    ),
    getConstants: () => ({ CacheDir: '/app cache' }),
  },
  DevSettings: mocks('addMenuItem', 'addListener', 'removeListeners'),
  RNGestureHandlerModule: mocks(
    'install',
    'createGestureHandler',
    'attachGestureHandler',
    'updateGestureHandler',
    'dropGestureHandler',
    'flushOperations',
  ),
};
