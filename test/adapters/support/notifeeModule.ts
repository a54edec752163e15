// Notifee's native module, reduced to a tray and a list of triggers. The
// library's real JavaScript, including its validation, runs on top of it.

export function createNotifeeModule(apiLevel) {
  const module = {
    ANDROID_API_LEVEL: apiLevel,
    displayed: new Map(),
    triggers: new Map(),
    channels: new Map(),
    blockedChannelIds: new Set(),
    authorizationStatus: 1,
    isServiceRunning: false,

    addListener: jest.fn(),
    removeListeners: jest.fn(),
    setNotificationCategories: jest.fn(async () => {}),
    openNotificationSettings: jest.fn(async () => {}),
    requestPermission: jest.fn(async () => ({})),
    isBatteryOptimizationEnabled: jest.fn(async () => false),
    getNotificationSettings: async () => ({
      authorizationStatus: module.authorizationStatus,
    }),
    isChannelBlocked: async id => module.blockedChannelIds.has(id),
    createChannel: jest.fn(async channel => {
      module.channels.set(channel.id, channel);
    }),
    displayNotification: jest.fn(async notification => {
      module.displayed.set(notification.id, notification);
      module.isServiceRunning ||= !!notification.android?.asForegroundService;
    }),
    createTriggerNotification: jest.fn(async (notification, trigger) => {
      module.triggers.set(notification.id, { notification, trigger });
    }),
    stopForegroundService: jest.fn(async () => {
      module.isServiceRunning = false;
    }),
    async cancelDisplayedNotification(id) {
      module.displayed.delete(id);
    },
    async cancelNotification(id) {
      module.displayed.delete(id);
      module.triggers.delete(id);
    },
    /** Android's form of both calls. Type 1 selects displayed ones only. */
    cancelAllNotificationsWithIds: ([id], type) =>
      type === 1
        ? module.cancelDisplayedNotification(id)
        : module.cancelNotification(id),

    deliverDueTriggers() {
      for (const [id, { notification, trigger }] of module.triggers) {
        if (trigger.timestamp > Date.now()) continue;
        module.triggers.delete(id);
        module.displayed.set(id, notification);
      }
    },
    getChannelOf: id =>
      module.channels.get(module.displayed.get(id).android.channelId),
    getPosts: id =>
      module.displayNotification.mock.calls
        .map(([notification]) => notification)
        .filter(notification => notification.id === id),
  };
  return module;
}
