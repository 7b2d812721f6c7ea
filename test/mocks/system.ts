// Stand-ins for the native modules of notifications and background tasks. The libraries' own JavaScript runs over them.
import { Platform } from 'react-native';

const onAndroid = Platform.OS === 'android';
const TASK_EVENT = 'TaskManager.executeTask';
const IMPORTANCE_NONE = 2;
const STATUS_AVAILABLE = 2;

const freshInstall = () => ({
  /** `switched-off` is Android holding the permission while the app's notifications are disabled. */
  permission: 'unasked',
  answerToPrompt: 'granted',
  refusesToPost: false,
  refusesToList: false,
  refusesTasks: false,
  channels: {},
  categories: {},
  tasks: {},
  /** All that was ever posted, what of it is still listed, and how often the phone has sounded. */
  posted: [],
  tray: [],
  sounds: 0,
  lastResponse: null,
});

let answer;
const emit = (event, payload) => system.listeners[event]?.(payload);
const ask = (event, payload) =>
  new Promise((resolve) => {
    answer = resolve;
    system.listeners[event](payload);
  });

function delivered({ identifier, content: { data, ...content }, trigger, date }) {
  const payload = onAndroid ? { dataString: JSON.stringify(data) } : { data };
  return { date, request: { identifier, trigger, content: { ...content, ...payload } } };
}

const dismiss = (id) => void (system.tray = system.tray.filter(({ identifier }) => identifier !== id));

/** What the user has switched off is dropped without a word. Reusing an identifier replaces, and sounds again. */
function post(identifier, content, trigger) {
  if (system.permission !== 'granted' || system.channels[trigger?.channelId]?.importance === IMPORTANCE_NONE) return;
  const notification = { identifier, content, trigger, date: system.posted.length };
  dismiss(identifier);
  system.posted.push(notification);
  system.tray.push(notification);
  if (content.sound) system.sounds++;
}

/** The phone's notification centre and task scheduler. They outlive a restart of the app. */
export const system = {
  ...freshInstall(),
  listeners: {},
  reset: () => void Object.assign(system, freshInstall()),
  killApp: () => void (system.listeners = {}),
  switchOffChannel: (id) => void (system.channels[id].importance = IMPORTANCE_NONE),
  /** Scheduling resolves before the notification is posted. This waits until it is. */
  settle: () => new Promise((resolve) => setTimeout(resolve)),
  /** Resolves to the task's result. */
  async runTask(taskName) {
    if (!(taskName in system.tasks)) throw new Error('The system runs only a registered task.');
    const result = await ask(TASK_EVENT, { data: {}, error: null, executionInfo: { eventId: 'run', taskName } });
    await system.settle();
    return result;
  },
  /** Resolves to how the app wants the notification shown. */
  deliverInFront: (posted) => ask('onHandleNotification', { id: posted.identifier, notification: delivered(posted) }),
  tap(posted, actionIdentifier = 'expo.modules.notifications.actions.DEFAULT') {
    system.lastResponse = { actionIdentifier, notification: delivered(posted) };
    emit('onDidReceiveNotificationResponse', system.lastResponse);
  },
};

// As the library's Kotlin (Android 13 and later) and Swift answer.
const permissionReply = async () =>
  ({
    unasked: { status: onAndroid ? 'denied' : 'undetermined', granted: false, canAskAgain: true },
    granted: { status: 'granted', granted: true, canAskAgain: true },
    denied: { status: 'denied', granted: false, canAskAgain: onAndroid },
    'switched-off': { status: 'denied', granted: onAndroid, canAskAgain: onAndroid },
  })[system.permission];

const nativeModules = {
  ExpoNotificationPermissionsModule: {
    getPermissionsAsync: permissionReply,
    requestPermissionsAsync() {
      const canPrompt = !onAndroid || Object.keys(system.channels).length > 0;
      if (canPrompt && system.permission === 'unasked') system.permission = system.answerToPrompt;
      return permissionReply();
    },
  },
  ExpoNotificationChannelManager: {
    getNotificationChannelsAsync: async () => Object.values(system.channels),
    setNotificationChannelAsync: async (id, channel) => (system.channels[id] ??= { id, ...channel }),
  },
  ExpoNotificationCategoriesModule: {
    setNotificationCategoryAsync: async (id, actions) => void (system.categories[id] = actions),
  },
  ExpoNotificationScheduler: {
    async scheduleNotificationAsync(identifier, content, trigger) {
      if (system.refusesToPost) throw new Error('Failed to schedule the notification.');
      if (onAndroid && !system.channels[trigger?.channelId]) throw new Error('It would go to the fallback channel.');
      setTimeout(() => post(identifier, content, trigger));
      return identifier;
    },
  },
  ExpoNotificationPresenter: {
    dismissNotificationAsync: async (id) => dismiss(id),
    async getPresentedNotificationsAsync() {
      if (system.refusesToList) throw new Error('A list of displayed notifications could not be fetched.');
      return system.tray.map(delivered);
    },
  },
  ExpoNotificationsHandlerModule: { handleNotificationAsync: async (_id, behaviour) => answer(behaviour) },
  ExpoNotificationsEmitter: {
    getLastNotificationResponse: () => system.lastResponse,
    clearLastNotificationResponse: () => void (system.lastResponse = null),
  },
  ExpoNotificationChannelGroupManager: {},
  ExpoBackgroundNotificationTasksModule: {},
  ExpoBadgeModule: {},
  ExpoPushTokenManager: {},
  NotificationsServerRegistrationModule: { getRegistrationInfoAsync: async () => null },
  ExpoTaskManager: {
    EVENT_NAME: TASK_EVENT,
    isTaskRegisteredAsync: async (name) => name in system.tasks,
    notifyTaskFinishedAsync: async (_name, { result }) => answer(result),
  },
  ExpoBackgroundTask: {
    // A phone answers so even with background activity forbidden.
    getStatusAsync: async () => STATUS_AVAILABLE,
    async registerTaskAsync(name, options) {
      if (system.refusesTasks) throw new Error('Background tasks are not configured.');
      system.tasks[name] = options;
    },
    unregisterTaskAsync: async (name) => void delete system.tasks[name],
  },
};

const events = {
  emit,
  addListener(event, listener) {
    system.listeners[event] = listener;
    return { remove: () => delete system.listeners[event] };
  },
};

for (const [name, members] of Object.entries(nativeModules)) {
  globalThis.expo.modules[name] = { __expo_module_name__: name, ...events, ...members };
}
